import Copy from 'lucide-react-native/icons/copy';
import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { Button, ChipBar, SectionHeader } from '../../../components';
import { formatCount } from '../../../lib/numberFormats';
import { buildNewShift, WeekdayGrid } from '../../rota';
import { appendShifts } from '../lib/patternFormValues';
import { PatternShiftSheet } from './PatternShiftSheet';

const formatWeekName = (weekIndex) => `Week ${weekIndex + 1}`;

/** The `shifts` of the pattern form, as one grid for each week. */
export function PatternShiftsField({ control, branchId, members }) {
  const { value: shifts, onChange } = useController({ control, name: 'shifts' }).field;
  const weekCount = useWatch({ control, name: 'weekCount' });
  const [selectedWeekIndex, setSelectedWeekIndex] = useState(0);
  // A shift, or the cell of a new one.
  const [selection, setSelection] = useState(null);

  const weekIndex = Math.min(selectedWeekIndex, weekCount - 1);
  const weekOptions = Array.from({ length: weekCount }, (_, value) => ({
    value,
    label: formatWeekName(value),
  }));
  const weekShifts = shifts.filter((shift) => shift.weekIndex === weekIndex);
  const previousWeekShifts = shifts.filter((shift) => shift.weekIndex === weekIndex - 1);
  const selectedShift = shifts.find(({ id }) => id === selection?.id);

  const addShifts = (addedShifts) =>
    onChange(
      appendShifts(
        shifts,
        addedShifts.map((shift) => ({ ...shift, weekIndex })),
      ),
    );

  function saveShift(savedShift) {
    if (selectedShift) onChange(shifts.map((shift) => (shift === selectedShift ? savedShift : shift)));
    else addShifts([savedShift]);
  }

  function removeShift() {
    onChange(shifts.filter((shift) => shift !== selectedShift));
    setSelection(null);
  }

  return (
    <>
      <SectionHeader title="Shifts" detail={formatCount(weekShifts.length, 'shift')} />
      {weekCount > 1 && <ChipBar options={weekOptions} value={weekIndex} onChange={setSelectedWeekIndex} />}
      {weekShifts.length === 0 && previousWeekShifts.length > 0 && (
        <Button
          isCompact
          variant="tinted"
          icon={Copy}
          label={`Copy week ${weekIndex}`}
          onPress={() => addShifts(previousWeekShifts)}
        />
      )}
      <WeekdayGrid
        members={members}
        shifts={weekShifts}
        onShiftPress={setSelection}
        onCellPress={setSelection}
      />
      {selection && (
        <PatternShiftSheet
          key={selectedShift?.id}
          shift={selectedShift ?? buildNewShift(selection, shifts)}
          branchId={branchId}
          members={members}
          subtitle={weekCount > 1 ? formatWeekName(weekIndex) : undefined}
          onSave={saveShift}
          onAddAnother={() =>
            setSelection({ membershipId: selection.membershipId, weekday: selection.weekday })
          }
          onRemove={removeShift}
          onClose={() => setSelection(null)}
        />
      )}
    </>
  );
}
