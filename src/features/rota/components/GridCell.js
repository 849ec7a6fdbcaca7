import { StyleSheet, View } from 'react-native';
import { Touchable } from '../../../components';
import { formatTimeRange } from '../../../lib/dateFormats';
import { DRAG_DELAY_MS } from '../hooks/useShiftDrag';
import { CELL_PADDING_X, CELL_PADDING_Y, TILE_GAP } from '../lib/gridLayout';
import { FreeSlot } from './FreeSlot';
import { ShiftTile } from './GridTiles';

// A press is not reported once `onLongPress` has fired, so a drag does not also open the shift.
const DRAGGABLE_PROPS = { delayLongPress: DRAG_DELAY_MS, onLongPress: () => {} };

function describeShift(cell, shift) {
  return [
    cell.label,
    formatTimeRange(shift),
    shift.label,
    shift.absenceLabel,
    shift.hasUnavailability && 'limited availability',
    shift.state === 'draft' && 'unpublished',
  ]
    .filter(Boolean)
    .join(', ');
}

/** Without `onCellPress`, no shift can be added to the cell. */
export function GridCell({ cell, hasFreeSlot, showsAddIcon, onShiftPress, onCellPress }) {
  return (
    <View style={styles.cell}>
      {cell.shifts.map((shift) => (
        <Touchable
          key={shift.id}
          aria-label={describeShift(cell, shift)}
          onPress={() => onShiftPress(shift)}
          {...(shift.canReassign && DRAGGABLE_PROPS)}
        >
          <ShiftTile shift={shift} />
        </Touchable>
      ))}
      {hasFreeSlot && <FreeSlot cell={cell} showsAddIcon={showsAddIcon} onPress={onCellPress} />}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1, gap: TILE_GAP, paddingHorizontal: CELL_PADDING_X, paddingVertical: CELL_PADDING_Y },
});
