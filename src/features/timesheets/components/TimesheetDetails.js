import { useNavigation } from '@react-navigation/native';
import Banknote from 'lucide-react-native/icons/banknote';
import FileClock from 'lucide-react-native/icons/file-clock';
import Plus from 'lucide-react-native/icons/plus';
import { Banner, Button, EmptyState, RowGroup, SectionHeader, StatTile } from '../../../components';
import { formatHoursMinutes } from '../../../lib/numberFormats';
import { joinDetails } from '../../../lib/textFormats';
import { formatPay } from '../../payRules';
import { useProfile } from '../../session';
import { PendingAmendments, TimeEntryRow } from '../../timeEntries';
import { describeBreaks, describeEntryPay } from '../lib/timesheetTexts';
import { ReadinessBanner } from './ReadinessBanner';
import { TimesheetTiles } from './TimesheetTiles';
import { UnworkedShifts } from './UnworkedShifts';

function EntrySection({ title, detail, entries, period }) {
  const { branches } = useProfile();
  if (entries.length === 0) return null;

  const hasSeveralBranches = entries.some(({ branchId }) => branchId !== entries[0].branchId);
  const describeEntry = (entry) =>
    joinDetails(
      hasSeveralBranches && branches.find(({ id }) => id === entry.branchId)?.name,
      describeEntryPay(entry, period),
    );
  return (
    <>
      <SectionHeader title={title} detail={detail} />
      <RowGroup>
        {entries.map((entry) => (
          <TimeEntryRow key={entry.id} entry={entry} note={describeEntry(entry)} />
        ))}
      </RowGroup>
    </>
  );
}

/** Returns a function that opens the entry form for an optional shift, or undefined when the user cannot. */
function useOpenEntryForm({ member, canAddEntry, canRequestEntry }) {
  const navigation = useNavigation();
  if (!canAddEntry && !canRequestEntry) return undefined;
  return (shiftId) => navigation.navigate('NewTimeEntry', { membershipId: member.id, shiftId });
}

export function TimesheetDetails({ timesheet }) {
  const { member, period, currency, pay, entries, lateEntries, unworkedShifts } = timesheet;
  const openEntryForm = useOpenEntryForm(timesheet);
  const renderNewEntryButton = (variant) =>
    openEntryForm && (
      <Button
        variant={variant}
        icon={Plus}
        label={timesheet.canAddEntry ? 'Add an entry' : 'Request a missing entry'}
        onPress={() => openEntryForm()}
      />
    );
  const pendingAmendments = (
    <PendingAmendments membershipId={member.id} fromDate={period.startDate} toDate={period.endDate} />
  );

  if (entries.length + lateEntries.length + unworkedShifts.length === 0) {
    return (
      <>
        {pendingAmendments}
        <EmptyState
          icon={FileClock}
          tone="info"
          title="No hours in this period"
          message="Each clock-in appears here, with its breaks and overtime."
        >
          {renderNewEntryButton('primary')}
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
      <EntrySection title="Entries" detail={describeBreaks(entries)} entries={entries} period={period} />
      <UnworkedShifts shifts={unworkedShifts} onShiftPress={openEntryForm} />
      <ReadinessBanner timesheet={timesheet} />
      {renderNewEntryButton('secondary')}
    </>
  );
}
