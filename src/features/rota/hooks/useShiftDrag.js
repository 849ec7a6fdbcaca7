import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { findDraggableTile, findDropTarget } from '../lib/gridLayout';

export const DRAG_DELAY_MS = 250;

const findShift = (rows, shiftId) =>
  rows.flatMap((row) => row.cells.flatMap((cell) => cell.shifts)).find(({ id }) => id === shiftId);

/**
 * One gesture serves the whole grid, because the list can unmount the source row while a drag scrolls it.
 * `drag` changes only at the start and the end; the movement between them stays on the UI thread in `pointer`.
 */
export function useShiftDrag({ rows, layout, scrollOffset, onDrop }) {
  const [drag, setDrag] = useState(null);
  const pointer = useSharedValue({ x: 0, y: 0 });
  const draggedShiftId = useSharedValue(null);

  function startDrag(tile, origin) {
    const shift = findShift(rows, tile.shiftId);
    if (!shift) return;
    impactAsync(ImpactFeedbackStyle.Medium);
    setDrag({ shift, tile, origin });
  }

  function finishDrag(shiftId, target) {
    setDrag(null);
    const shift = findShift(rows, shiftId);
    const cell = target && rows[target.rowIndex].cells[target.dayIndex];
    if (!shift || !cell || cell.shifts.includes(shift)) return;
    impactAsync(ImpactFeedbackStyle.Light);
    onDrop(shift, cell);
  }

  const gesture = Gesture.Pan()
    .withTestId('shiftDrag')
    .maxPointers(1)
    .activateAfterLongPress(DRAG_DELAY_MS)
    .onTouchesDown(({ allTouches }, stateManager) => {
      // Elsewhere a long press must not block scrolling.
      if (!findDraggableTile(layout, allTouches[0], scrollOffset.get())) stateManager.fail();
    })
    .onStart(({ x, y }) => {
      const tile = findDraggableTile(layout, { x, y }, scrollOffset.get());
      pointer.set({ x, y });
      draggedShiftId.set(tile?.shiftId);
      if (tile) scheduleOnRN(startDrag, tile, { x, y, scrollOffset: scrollOffset.get() });
    })
    .onUpdate(({ x, y }) => {
      pointer.set({ x, y });
    })
    .onEnd(({ x, y }, isCompleted) => {
      const target = isCompleted ? findDropTarget(layout, { x, y }, scrollOffset.get()) : null;
      scheduleOnRN(finishDrag, draggedShiftId.get(), target);
    });

  return { gesture, drag, pointer };
}
