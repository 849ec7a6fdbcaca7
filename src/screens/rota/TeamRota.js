import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useCallback } from 'react';
import { DayView } from '../../features/cover';
import { EmptyWeek, RotaGrid, useRotaWeekQuery, WeekHeader } from '../../features/rota';
import { RotaFrame } from './RotaFrame';

const EMPTY_TEXTS_BY_STATUS = {
  draft: { title: 'Not published yet', message: "We'll tell you when your shifts are ready." },
  published: { title: 'No shifts this week', message: 'Nobody is on the rota at this branch.' },
};

/** The published copy, read-only. */
export function TeamRota({ branchPicker, period, week }) {
  const navigation = useNavigation();
  const rotaQuery = useRotaWeekQuery(week);
  const openShift = useCallback(({ id }) => navigation.navigate('Shift', { id }), [navigation]);

  function renderShifts(rotaWeek) {
    if (rotaWeek.shifts.length === 0)
      return <EmptyWeek icon={CalendarClock} {...EMPTY_TEXTS_BY_STATUS[rotaWeek.status]} />;
    if (period.view === 'day')
      return <DayView rotaWeek={rotaWeek} date={period.date} onShiftPress={openShift} />;
    return <RotaGrid key={rotaWeek.id} rotaWeek={rotaWeek} onShiftPress={openShift} />;
  }

  return (
    <RotaFrame branchPicker={branchPicker} period={period} rotaQuery={rotaQuery}>
      {(rotaWeek) => (
        <>
          {period.view === 'week' && <WeekHeader rotaWeek={rotaWeek} onDayPress={period.openDay} />}
          {renderShifts(rotaWeek)}
        </>
      )}
    </RotaFrame>
  );
}
