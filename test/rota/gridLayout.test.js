import {
  buildGridLayout,
  findDraggableTile,
  findDropTarget,
  getEdgeScrollVelocity,
} from '../../src/features/rota/lib/gridLayout';
import { buildRotaRows } from '../../src/features/rota/lib/rotaRows';
import { buildRotaMember, buildRotaShift, buildRotaWeek } from '../factories/rotaWeeks';

const WEDNESDAY_X = 183;

// Rows: open shifts from y = 0, Tom's two shifts from y = 61, and an unassignable member from y = 177.
const rotaWeek = buildRotaWeek({
  members: [buildRotaMember(), buildRotaMember({ id: 'member-3', name: 'Amara Osei', isAssignable: false })],
  shifts: [buildRotaShift({ id: 'evening', startTime: '18:00' }), buildRotaShift({ canReassign: false })],
});
const layout = buildGridLayout(buildRotaRows(rotaWeek, {}), { width: 390, height: 500 });

describe('findDraggableTile', () => {
  it('finds the later of two shifts in a cell of a scrolled list', () => {
    expect(findDraggableTile(layout, { x: WEDNESDAY_X, y: 50 }, 100)).toMatchObject({ shiftId: 'evening' });
  });

  it('returns null for a shift that cannot be reassigned', () => {
    expect(findDraggableTile(layout, { x: WEDNESDAY_X, y: 90 }, 0)).toBeNull();
  });
});

describe('findDropTarget', () => {
  it.each([
    ['the name column', { x: 30, y: 90 }, 0],
    ['an unassignable row', { x: WEDNESDAY_X, y: 200 }, 0],
    ['the space below the rows', { x: WEDNESDAY_X, y: 300 }, 0],
    ['the header above a scrolled list', { x: WEDNESDAY_X, y: -10 }, 100],
    ['the refresh control', { x: WEDNESDAY_X, y: 30 }, -60],
  ])('returns null for %s', (_description, point, scrollOffset) => {
    expect(findDropTarget(layout, point, scrollOffset)).toBeNull();
  });
});

describe('getEdgeScrollVelocity', () => {
  it.each([
    [250, 300, 0],
    [485, 490, 0],
    [250, 472, 0.3],
    [250, 600, 0.6],
    [250, 0, -0.6],
  ])('maps a drag from %i to %i to %f', (startY, pointerY, expectedVelocity) => {
    expect(getEdgeScrollVelocity(layout, startY, pointerY)).toBeCloseTo(expectedVelocity);
  });
});
