import { useNavigation } from '@react-navigation/native';
import Banknote from 'lucide-react-native/icons/banknote';
import FileClock from 'lucide-react-native/icons/file-clock';
import Plus from 'lucide-react-native/icons/plus';
import { Banner, Button, EmptyState, RowGroup, SectionHeader, StatTile } from '../../../components';
import { formatHoursMinutes } from '../../../lib/numberFormats';
import { formatPay } from '../../payRules';
import { PendingAmendments, TimeEntryRow } from '../../timeEntries';
import { describeEntryPay } from '../lib/timesheetTexts';
import { ReadinessBanner } from './ReadinessBanner';
import { TimesheetTiles } from './TimesheetTiles';

function EntrySection({ title, detail, entries, period }) {
  if (entries.length === 0) return null;
  return (
    <>
      <SectionHeader title={title} detail={detail} />
      <RowGroup>
        {entries.map((entry) => (
          <TimeEntryRow key={entry.id} entry={entry} note={describeEntryPay(entry, period)} />
        ))}
      </RowGroup>
    </>
  );
}

function NewEntryButton({ timesheet, variant }) {
  const navigation = useNavigation();
  if (!timesheet.canAddEntry && !timesheet.canRequestEntry) return null;
  return (
    <Button
      variant={variant}
      icon={Plus}
      label={timesheet.canAddEntry ? 'Add an entry' : 'Request a missing entry'}
      onPress={() => navigation.navigate('NewTimeEntry', { membershipId: timesheet.member.id })}
    />
  );
}

export function TimesheetDetails({ timesheet }) {
  const { member, period, currency, pay, breakMinutes, entries, lateEntries } = timesheet;
  const pendingAmendments = (
    <PendingAmendments membershipId={member.id} fromDate={period.startDate} toDate={period.endDate} />
  );

  if (entries.length + lateEntries.length === 0) {
    return (
      <>
        {pendingAmendments}
        <EmptyState
          icon={FileClock}
          tone="info"
          title="No hours in this period"
          message="Each clock-in appears here, with its breaks and overtime."
        >
          <NewEntryButton timesheet={timesheet} />
        </EmptyState>
      </>
    );
  }
  return (
    <>
      <TimesheetTiles totals={timesheet}>
        {pay && (
          <StatTile
            icon={Banknote}
            tone="success"
            value={formatPay(pay.payPence, currency)}
            label="Pay for hours"
          />
        )}
      </TimesheetTiles>
      {pay?.unpricedMinutes > 0 && (
        <Banner
          tone="warning"
          title="Hourly rate missing."
          message={`${formatHoursMinutes(pay.unpricedMinutes)} of this time isn't priced yet.`}
        />
      )}
      {pendingAmendments}
      <EntrySection
        title="From earlier periods"
        detail="Paid in this one"
        entries={lateEntries}
        period={period}
      />
      <EntrySection
        title="Entries"
        detail={breakMinutes > 0 && `${formatHoursMinutes(breakMinutes)} of breaks`}
        entries={entries}
        period={period}
      />
      <ReadinessBanner timesheet={timesheet} />
      <NewEntryButton timesheet={timesheet} variant="secondary" />
    </>
  );
}
