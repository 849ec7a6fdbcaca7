import Lock from 'lucide-react-native/icons/lock';
import { Banner } from '../../../components';
import { formatList } from '../../../lib/textFormats';
import { listUnresolvedTexts } from '../lib/timesheetTexts';

export function ReadinessBanner({ timesheet: { period, unresolvedCounts } }) {
  const unresolvedTexts = listUnresolvedTexts(unresolvedCounts);

  if (period.lockId) {
    return <Banner icon={Lock} title="Locked for payroll." message="These figures are final." />;
  }
  if (unresolvedTexts.length > 0) {
    return (
      <Banner
        tone="warning"
        title="Not ready for payroll."
        message={`Waiting on ${formatList(unresolvedTexts)}.`}
      />
    );
  }
  return (
    <Banner
      tone="success"
      title={period.hasEnded ? 'Ready for payroll.' : 'All in order so far.'}
      message="No open entries, flags or amendments are waiting."
    />
  );
}
