import { AppText, getQueryStatus } from '../../../components';
import { formatHours } from '../../../lib/numberFormats';
import { joinDetails } from '../../../lib/textFormats';
import { formatPay } from '../../payRules';
import { usePlannedCostQuery } from '../hooks/reportQueries';

/** One line of text. It renders nothing without `reports.view`, or when no shift is assigned. */
export function PlannedCost({ branchId, weekStart, style }) {
  const costQuery = usePlannedCostQuery({ branchId, weekStart });
  if (getQueryStatus(costQuery) !== 'ready' || costQuery.data.plannedMinutes === 0) return null;

  const { currency, plannedMinutes, unpricedMinutes, payPence } = costQuery.data;
  return (
    <AppText variant="caption" color="textMuted" style={style}>
      {joinDetails(
        `${formatHours(plannedMinutes)} planned`,
        payPence !== null && `costs ${formatPay(payPence, currency)}`,
        unpricedMinutes > 0 && `${formatHours(unpricedMinutes)} with no rate`,
      )}
    </AppText>
  );
}
