import { addDays } from '../../lib/dates.js';

const URGENT_DAY_COUNT = 3;

export const URGENCY_LEVELS = ['urgent', 'waiting', 'later'];

/** In the order in which waiting items are listed. */
export const ACTION_KINDS = [
  'gap',
  'leave',
  'swap',
  'joinRequest',
  'flaggedEntry',
  'amendment',
  'expense',
  'sickness',
];

// These kinds decide who works on their `date`, so they become urgent as it approaches.
const SCHEDULING_KINDS = ['gap', 'leave', 'swap'];

function compareItems(first, second) {
  const compareRank = (values, field) => values.indexOf(first[field]) - values.indexOf(second[field]);
  const dateOrder = Number(first.date > second.date) - Number(first.date < second.date);
  const kindOrder = compareRank(ACTION_KINDS, 'kind');
  return (
    compareRank(URGENCY_LEVELS, 'urgency') ||
    (first.urgency === 'urgent' ? dateOrder || kindOrder : kindOrder || dateOrder)
  );
}

/** Adds `urgency` to each item, and sorts the most urgent first. */
export function sortByUrgency(items, today) {
  const firstLaterDate = addDays(today, URGENT_DAY_COUNT);

  function getUrgency({ kind, date }) {
    if (SCHEDULING_KINDS.includes(kind) && date < firstLaterDate) return 'urgent';
    return kind === 'gap' ? 'later' : 'waiting';
  }

  return items.map((item) => ({ ...item, urgency: getUrgency(item) })).sort(compareItems);
}
