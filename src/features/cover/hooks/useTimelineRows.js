import { addDays, getWeekStart } from '../../../lib/dates';
import { useRotaWeekQuery } from '../../rota';
import { listTimelineRows } from '../lib/timeline';
import { useShortfallsQuery } from './coverQueries';

/** The rows of `date`, including the previous night, which on a Monday belongs to the previous rota week. */
export function useTimelineRows(rotaWeek, date) {
  const { branchId, weekStart } = rotaWeek;
  const previousDateWeek = { branchId, weekStart: getWeekStart(addDays(date, -1)) };
  const { data: shortfalls = [] } = useShortfallsQuery({ branchId, weekStart });
  const { data: previousShortfalls = [] } = useShortfallsQuery(previousDateWeek);
  const { data: previousRotaWeek } = useRotaWeekQuery(previousDateWeek);

  return date === weekStart && previousRotaWeek
    ? listTimelineRows([previousRotaWeek, rotaWeek], [...previousShortfalls, ...shortfalls], date)
    : listTimelineRows([rotaWeek], shortfalls, date);
}
