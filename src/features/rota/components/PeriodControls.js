import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { PeriodStepper, SegmentedControl } from '../../../components';
import { formatDate } from '../../../lib/dateFormats';
import { addDays } from '../../../lib/dates';
import { useServices } from '../../../services/ServicesContext';
import { GUTTER } from '../../../theme';
import { formatWeekRange } from '../lib/weekFormats';

const VIEW_OPTIONS = [
  { value: 'week', label: 'Week' },
  { value: 'day', label: 'Day' },
];

/** @param {{ period: ReturnType<import('../hooks/useRotaPeriod').useRotaPeriod> }} props */
export function PeriodControls({ period: { date, view, weekStart, setPeriod } }) {
  const { DateTimePicker } = useServices();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const stepDayCount = view === 'day' ? 1 : 7;

  function selectDate(selectedDate) {
    setIsPickerOpen(false);
    setPeriod({ date: selectedDate });
  }

  return (
    <View style={styles.controls}>
      <PeriodStepper
        unit={view}
        label={view === 'day' ? formatDate(date) : formatWeekRange(weekStart)}
        onPrevious={() => selectDate(addDays(date, -stepDayCount))}
        onNext={() => selectDate(addDays(date, stepDayCount))}
        onLabelPress={() => setIsPickerOpen(true)}
      />
      <SegmentedControl
        options={VIEW_OPTIONS}
        value={view}
        onChange={(selectedView) => setPeriod({ view: selectedView })}
      />
      {isPickerOpen && (
        <DateTimePicker
          mode="date"
          title="Go to date"
          value={date}
          onConfirm={selectDate}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: 2,
    paddingRight: GUTTER,
    paddingBottom: 8,
  },
});
