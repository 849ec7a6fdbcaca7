import { formatDate, getFirstName } from '../../lib/formatting.js';

// Constructing a format takes far longer than using one.
const formatsByCurrency = new Map();

/** `£18.40` */
export function formatAmount({ amount, currency }) {
  if (!formatsByCurrency.has(currency)) {
    formatsByCurrency.set(currency, new Intl.NumberFormat('en-GB', { style: 'currency', currency }));
  }
  return formatsByCurrency.get(currency).format(amount);
}

/** `Travel` */
export const formatCategory = ({ category }) => `${category[0].toUpperCase()}${category.slice(1)}`;

export const getExpensePath = (expense) => `/expenses/${expense.id}`;

// Messages omit `note` and `reason`, because typed text can mention sickness.
const formatSummary = (expense) => `${formatCategory(expense)} on ${formatDate(expense.date)}.`;

export function buildSubmissionMessage(expense, approverId) {
  return {
    membershipId: approverId,
    kind: 'expense',
    title: `${expense.memberName} claimed ${formatAmount(expense)}`,
    body: formatSummary(expense),
    path: getExpensePath(expense),
  };
}

export function buildDecisionMessage(expense) {
  return {
    membershipId: expense.membershipId,
    kind: 'expense',
    title: `${getFirstName(expense.deciderName)} ${expense.status} your ${formatAmount(expense)} expense`,
    body: expense.status === 'rejected' ? 'Open it to see why.' : formatSummary(expense),
    path: getExpensePath(expense),
  };
}
