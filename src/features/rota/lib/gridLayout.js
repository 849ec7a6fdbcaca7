// The grid's dimensions follow from its data, so a drag finds tiles and cells without measuring any view.

export const NAME_COLUMN_WIDTH = 70;
export const GRID_END_PADDING = 4;
export const CELL_PADDING_X = 1.5;
export const CELL_PADDING_Y = 4;
export const TILE_HEIGHT = 52;
export const TILE_GAP = 3;
export const ROW_BORDER_WIDTH = 1;
// `HH:mm` fills a seventh of a 360 pt screen at this scale. The Day view and the editor scale further.
export const GRID_MAX_FONT_SCALE = 1.1;

const DAY_COUNT = 7;
const TILE_PITCH = TILE_HEIGHT + TILE_GAP;
const EDGE_ZONE_HEIGHT = 56;
const MIN_EDGE_DRAG_DISTANCE = 16;
const MAX_SCROLL_POINTS_PER_MS = 0.6;

export const getRowHeight = (tileCount) =>
  tileCount * TILE_PITCH - TILE_GAP + 2 * CELL_PADDING_Y + ROW_BORDER_WIDTH;

/** Returns the plain data that the worklets below read. `width` and `height` are those of the viewport. */
export function buildGridLayout(rows, { width, height }) {
  let contentHeight = 0;
  const rowLayouts = rows.map((row) => {
    const top = contentHeight;
    contentHeight += row.height;
    return {
      top,
      height: row.height,
      isAssignable: row.isAssignable,
      draggableShiftIds: row.cells.map((cell) =>
        cell.shifts.map((shift) => (shift.canReassign ? shift.id : null)),
      ),
    };
  });
  const columnWidth = (width - NAME_COLUMN_WIDTH - GRID_END_PADDING) / DAY_COUNT;
  return {
    rows: rowLayouts,
    columnWidth,
    viewportHeight: height,
    maxScrollOffset: Math.max(0, contentHeight - height),
  };
}

/** Returns the cell at a viewport `point`, with its frame in content coordinates, or null. */
function findCell(layout, point, scrollOffset) {
  'worklet';
  const dayIndex = Math.min(DAY_COUNT - 1, Math.floor((point.x - NAME_COLUMN_WIDTH) / layout.columnWidth));
  // `scrollOffset` is negative while iOS shows the refresh control.
  const contentY = point.y + scrollOffset;
  const rowIndex = layout.rows.findIndex(({ top, height }) => top <= contentY && contentY < top + height);
  if (dayIndex < 0 || rowIndex < 0 || point.y < 0 || point.y > layout.viewportHeight) return null;
  return {
    rowIndex,
    dayIndex,
    left: NAME_COLUMN_WIDTH + dayIndex * layout.columnWidth + CELL_PADDING_X,
    top: layout.rows[rowIndex].top + CELL_PADDING_Y,
    width: layout.columnWidth - 2 * CELL_PADDING_X,
    height: layout.rows[rowIndex].height - 2 * CELL_PADDING_Y - ROW_BORDER_WIDTH,
  };
}

export function findDropTarget(layout, point, scrollOffset) {
  'worklet';
  const cell = findCell(layout, point, scrollOffset);
  return cell && layout.rows[cell.rowIndex].isAssignable ? cell : null;
}

/** Returns the `shiftId` and frame of the draggable tile at a viewport `point`, or null. */
export function findDraggableTile(layout, point, scrollOffset) {
  'worklet';
  const cell = findCell(layout, point, scrollOffset);
  if (!cell) return null;
  const tileIndex = Math.max(0, Math.floor((point.y + scrollOffset - cell.top) / TILE_PITCH));
  const shiftId = layout.rows[cell.rowIndex].draggableShiftIds[cell.dayIndex][tileIndex];
  return shiftId
    ? { shiftId, left: cell.left, top: cell.top + tileIndex * TILE_PITCH, width: cell.width }
    : null;
}

/**
 * Returns the scroll velocity, in points per millisecond, of a drag from `startY` to `pointerY`.
 * It is 0 until the drag has moved towards the edge, so that picking up a tile there does not scroll.
 */
export function getEdgeScrollVelocity(layout, startY, pointerY) {
  'worklet';
  if (Math.abs(pointerY - startY) < MIN_EDGE_DRAG_DISTANCE) return 0;
  const direction = Math.sign(pointerY - startY);
  const edgeDistance = Math.max(0, direction < 0 ? pointerY : layout.viewportHeight - pointerY);
  if (edgeDistance >= EDGE_ZONE_HEIGHT) return 0;
  return direction * (1 - edgeDistance / EDGE_ZONE_HEIGHT) * MAX_SCROLL_POINTS_PER_MS;
}
