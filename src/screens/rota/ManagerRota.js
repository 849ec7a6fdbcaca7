import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Plus from 'lucide-react-native/icons/plus';
import Repeat from 'lucide-react-native/icons/repeat';
import { useCallback, useState } from 'react';
import { Button, IconButton } from '../../components';
import { useBranchUnavailabilityQuery } from '../../features/availability';
import { DayView, useShortfallsQuery } from '../../features/cover';
import { PlannedCost } from '../../features/reports';
import {
  CopyLastWeekButton,
  EmptyWeek,
  PublishBar,
  RotaGrid,
  useResultSheet,
  useRotaWeekQuery,
  WeekHeader,
} from '../../features/rota';
import { getWeekday } from '../../lib/dates';
import { ManagerRotaSheet } from './ManagerRotaSheet';
import { RotaFrame } from './RotaFrame';

/** The working copy, for holders of `rota.edit`. */
export function ManagerRota({ branchPicker, period, week }) {
  const rotaQuery = useRotaWeekQuery(week);
  const { data: shortfalls } = useShortfallsQuery(week);
  const { data: unavailability } = useBranchUnavailabilityQuery(week);
  const results = useResultSheet();
  const [sheet, setSheet] = useState(null);

  const editShift = useCallback((shift) => setSheet({ name: 'shift', shift }), []);
  const addShiftToCell = useCallback((cell) => setSheet({ name: 'shift', cell }), []);
  const addShift = () => addShiftToCell({ membershipId: null, weekday: getWeekday(period.date) });

  function renderShifts(rotaWeek) {
    if (period.view === 'day')
      return <DayView rotaWeek={rotaWeek} date={period.date} onShiftPress={editShift} />;
    if (rotaWeek.shifts.length === 0) {
      return (
        <EmptyWeek icon={CalendarPlus} title="No shifts yet – add one or apply a pattern">
          <Button icon={Plus} label="Add shift" onPress={addShift} />
          <Button
            variant="secondary"
            icon={Repeat}
            label="Apply pattern"
            onPress={() => setSheet({ name: 'patternPicker' })}
          />
        </EmptyWeek>
      );
    }
    return (
      <RotaGrid
        key={rotaWeek.id}
        rotaWeek={rotaWeek}
        unavailability={unavailability}
        summary={<PlannedCost {...week} />}
        onShiftPress={editShift}
        onCellPress={addShiftToCell}
      />
    );
  }

  return (
    <RotaFrame
      branchPicker={branchPicker}
      period={period}
      rotaQuery={rotaQuery}
      actions={
        <>
          <CopyLastWeekButton rotaWeek={rotaQuery.data} onCopied={results.showFillResult} />
          <IconButton
            icon={Ellipsis}
            label="Rota options"
            isDisabled={!rotaQuery.data}
            onPress={() => setSheet({ name: 'menu' })}
          />
        </>
      }
    >
      {(rotaWeek) => (
        <>
          {period.view === 'week' && (
            <WeekHeader rotaWeek={rotaWeek} shortfalls={shortfalls} onDayPress={period.openDay} />
          )}
          {renderShifts(rotaWeek)}
          <PublishBar draft={rotaWeek.draft} onPress={() => setSheet({ name: 'publish' })} />
          {sheet && (
            <ManagerRotaSheet
              sheet={sheet}
              setSheet={setSheet}
              branch={branchPicker.branch}
              rotaWeek={rotaWeek}
              shortfalls={shortfalls}
              results={results}
              onAddShift={addShift}
            />
          )}
          {results.sheet}
        </>
      )}
    </RotaFrame>
  );
}
