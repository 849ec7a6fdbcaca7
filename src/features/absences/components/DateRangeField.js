import { useState } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { FieldMessage } from '../../../components';
import { getMonthStart, selectRangeDate } from '../lib/calendarDates';
import { MonthCalendar } from './MonthCalendar';

/**
 * Sets a form's `startDate` and `endDate`, which are null until the first press.
 *
 * @param {object} props
 * @param {string} props.initialDate A date of the month that is shown first.
 * @param {{ startDate: string, endDate: string }} [props.limits] Dates outside it are disabled.
 */
export function DateRangeField({ control, initialDate, limits, onChange }) {
  const [monthStart, setMonthStart] = useState(getMonthStart(initialDate));
  const start = useController({ control, name: 'startDate', rules: { required: 'Choose the dates first.' } });
  const end = useController({ control, name: 'endDate' });
  const selection = { startDate: start.field.value, endDate: end.field.value };

  function selectDate(date) {
    const { startDate, endDate } = selectRangeDate(selection, date);
    start.field.onChange(startDate);
    end.field.onChange(endDate);
    onChange();
  }

  function getHint() {
    if (selection.startDate === null) return 'Tap the first day, then the last.';
    return selection.startDate === selection.endDate
      ? 'For more than one day, tap the last day.'
      : 'Tap any day to start again.';
  }

  return (
    <View>
      <MonthCalendar
        monthStart={monthStart}
        selection={selection}
        getDayOptions={(date) => ({
          isDisabled: Boolean(limits) && (date < limits.startDate || date > limits.endDate),
        })}
        onMonthChange={setMonthStart}
        onDatePress={selectDate}
      />
      <FieldMessage error={start.fieldState.error ?? end.fieldState.error} hint={getHint()} />
    </View>
  );
}
