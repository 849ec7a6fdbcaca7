import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { findDraggableTile, findDropTarget } from '../lib/gridLayout';

export const DRAG_DELAY_MS = 250;

// `tile` can be null: iOS starts the long-press timer after `onTouchesDown`, even when that fails the gesture.
const findShift = (rows, tile) =>
  rows.flatMap((row) => row.cells.flatMap((cell) => cell.shifts)).find(({ id }) => id === tile?.shiftId);

/**
 * One gesture serves the whole grid, because the list can unmount the source row while a drag scrolls it.
 * `drag` changes only at the start and the end; the movement between them stays on the UI thread in `pointer`.
 */
export function useShiftDrag({ rows, layout, scrollOffset, onDrop }) {
  const [drag, setDrag] = useState(null);
  const pointer = useSharedValue({ x: 0, y: 0 });
  const pressedTile = useSharedValue(null);

  function startDrag(tile, origin) {
    const shift = findShift(rows, tile);
    if (!shift) return;
    impactAsync(ImpactFeedbackStyle.Medium);
    setDrag({ shift, tile, origin });
  }

  function finishDrag(tile, target) {
    setDrag(null);
    const shift = findShift(rows, tile);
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
      // The tile is selected here, because the pointer can move into the next cell before activation.
      const tile =
        allTouches.length === 1 ? findDraggableTile(layout, allTouches[0], scrollOffset.get()) : null;
      pressedTile.set(tile);
      // Outside a tile, a long press must not block scrolling.
      if (!tile) stateManager.fail();
    })
    .onStart(({ x, y }) => {
      pointer.set({ x, y });
      scheduleOnRN(startDrag, pressedTile.get(), { x, y, scrollOffset: scrollOffset.get() });
    })
    .onUpdate(({ x, y }) => {
      pointer.set({ x, y });
    })
    .onEnd(({ x, y }, isCompleted) => {
      const target = isCompleted ? findDropTarget(layout, { x, y }, scrollOffset.get()) : null;
      scheduleOnRN(finishDrag, pressedTile.get(), target);
    });

  return { gesture, drag, pointer };
}
