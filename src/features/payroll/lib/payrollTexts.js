import { formatHoursMinutes, formatMoney } from '../../../lib/numberFormats';
import { joinDetails } from '../../../lib/textFormats';
import { describeAbsence, describeOvertime } from '../../payRules';

/** `£18.40 + €7.00` */
export const formatExpenses = (expenses) =>
  expenses.map(({ amount, currency }) => formatMoney(amount, currency)).join(' + ');

/** Hours on the first line, and any absence and expenses on the second. */
export function describeMember(member) {
  const { workedMinutes, expenses } = member;
  const hoursText = joinDetails(`${formatHoursMinutes(workedMinutes)} total`, describeOvertime(member));
  const itemsText = joinDetails(
    describeAbsence(member),
    expenses.length > 0 && `${formatExpenses(expenses)} expenses`,
  );
  return [hoursText, itemsText].filter(Boolean).join('\n');
}
