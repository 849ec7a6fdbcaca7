import { formatCount, formatMoney } from '../../../lib/numberFormats';
import { joinDetails } from '../../../lib/textFormats';

/** `£18.40 + €7.00` */
export const formatExpenses = (expenses) =>
  expenses.map(({ amount, currency }) => formatMoney(amount, currency)).join(' + ');

/** `2 leave days · 1 sick day · £18.40 expenses`, leaving out what is zero or hidden. */
export function describeAbsenceAndExpenses({
  annualLeaveDays,
  unpaidLeaveDays,
  otherLeaveDays,
  sickDays,
  expenses,
}) {
  const leaveDays = annualLeaveDays + otherLeaveDays;
  return joinDetails(
    leaveDays > 0 && formatCount(leaveDays, 'leave day'),
    unpaidLeaveDays > 0 && formatCount(unpaidLeaveDays, 'unpaid day'),
    sickDays > 0 && formatCount(sickDays, 'sick day'),
    expenses.length > 0 && `${formatExpenses(expenses)} expenses`,
  );
}
