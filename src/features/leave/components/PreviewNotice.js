import { getErrorMessage } from '../../../api/ApiError';
import { Banner } from '../../../components';
import { formatDate } from '../../../lib/dateFormats';
import { formatDays, formatLeaveDates } from '../lib/leaveFormats';
import { BalanceEffectBanner } from './BalanceEffectBanner';

function describeUnchargedShifts(dates) {
  const unchargedDates = dates.filter(({ isRostered, chargedDays }) => isRostered && chargedDays === 0);
  if (unchargedDates.length === 0) return '';
  return unchargedDates.length === 1
    ? ` ${formatDate(unchargedDates[0].date)} is on the rota but counts as 0.`
    : ` ${unchargedDates.length} days on the rota count as 0.`;
}

/** The result of the chosen dates, which stays in view above a form's submit button. */
export function PreviewNotice({ query: { data: preview, error, refetch } }) {
  if (error) {
    return (
      <Banner
        tone="warning"
        title="Couldn't count the days."
        message={getErrorMessage(error)}
        actionLabel={error.isRetryable ? 'Retry' : undefined}
        onActionPress={() => refetch()}
      />
    );
  }
  // The prompt keeps the height of a sheet constant, so that its calendar does not move between two taps.
  if (!preview) return <Banner tone="neutral" message="Choose dates to see the days counted." />;
  if (preview.blocker) return <Banner tone="danger" message={preview.blocker} />;

  const { dates, days, balanceEffect, opensPreviousNightShift } = preview;
  const nightShiftText = opensPreviousNightShift
    ? " The previous night's shift runs into this leave and will become open too."
    : '';
  return (
    <BalanceEffectBanner
      isOverBalance={balanceEffect.isOverBalance}
      title={`${formatLeaveDates({ startDate: dates[0].date, endDate: dates.at(-1).date })} · ${formatDays(days)}.`}
      message={`${balanceEffect.message}${describeUnchargedShifts(dates)}${nightShiftText}`}
    />
  );
}
