import { AppText, Banner, ListRow, RowGroup, Sheet } from '../../../components';
import { WEEKDAYS } from '../../../lib/dateFormats';
import { formatList } from '../../../lib/textFormats';
import { formatDays, formatFigure, formatLeaveYear } from '../lib/leaveFormats';

const formatChange = (days) => (days > 0 ? `+${days}` : formatFigure(days));

function describeCountedDays({ workingWeekdays, worksBankHolidays }) {
  const weekdayLabels = WEEKDAYS.filter(({ value }) => workingWeekdays.includes(value)).map(
    ({ label }) => label,
  );
  return `Leave counts on ${formatList(weekdayLabels)}, ${worksBankHolidays ? 'including' : 'except'} bank holidays.`;
}

/** The calculation of a leave balance. */
export function BalanceSheet({ balance, onClose }) {
  const { contractDays, adjustments, approvedDays, pendingDays, remainingDays } = balance;
  const hasContract = contractDays !== null;

  return (
    <Sheet title="How it adds up" subtitle={formatLeaveYear(balance.leaveYear)} onClose={onClose}>
      {!hasContract && (
        <Banner message="There's no contract for this year. A manager can add one on the staff profile." />
      )}
      <RowGroup>
        <ListRow title="Contract allowance" value={hasContract ? formatFigure(contractDays) : 'Not set'} />
        {adjustments.map(({ id, reason, authorName, days }) => (
          <ListRow
            key={id}
            title={reason}
            subtitle={`Adjusted by ${authorName}`}
            value={formatChange(days)}
          />
        ))}
        <ListRow title="Approved" subtitle="Taken or booked" value={formatChange(-approvedDays)} />
        <ListRow title="Pending" subtitle="Waiting for an answer" value={formatChange(-pendingDays)} />
        {hasContract && (
          <ListRow
            title="Left to book"
            trailing={
              <AppText variant="subtitle" color={remainingDays < 0 ? 'danger' : 'brand'}>
                {formatDays(remainingDays)}
              </AppText>
            }
          />
        )}
      </RowGroup>
      <AppText variant="caption" color="textMuted">
        {describeCountedDays(balance)}
      </AppText>
    </Sheet>
  );
}
