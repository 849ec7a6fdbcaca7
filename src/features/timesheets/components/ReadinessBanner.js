import Lock from 'lucide-react-native/icons/lock';
import { Banner } from '../../../components';
import { formatList } from '../../../lib/textFormats';
import { listUnresolvedTexts } from '../lib/timesheetTexts';

export function ReadinessBanner({ timesheet }) {
  const unresolvedTexts = listUnresolvedTexts(timesheet.unresolvedCounts);

  if (timesheet.period.lockId) {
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
      title="Ready for payroll."
      message="No open entries, flags or amendments are waiting."
    />
  );
}
