// The form holds a pattern's items as `shifts`, in the shape that the rota's grid and fields read.
import { getWeekStart } from '../../../lib/dates';

export function toPatternFormValues({ name, weekCount, anchorWeekStart, items }) {
  const shifts = items.map(({ start, end, ...item }, itemIndex) => ({
    ...item,
    id: itemIndex,
    startTime: start,
    endTime: end,
  }));
  return { name, weekCount, anchorWeekStart, shifts };
}

/** Leaves out the shifts of weeks beyond `weekCount`. */
export function toPatternBody({ name, weekCount, anchorWeekStart, shifts }) {
  const items = shifts
    .filter(({ weekIndex }) => weekIndex < weekCount)
    .map(({ id, startTime, endTime, ...item }) => ({ ...item, start: startTime, end: endTime }));
  return { name, weekCount, anchorWeekStart: getWeekStart(anchorWeekStart), items };
}

/** Returns `shifts` followed by `addedShifts`, each of which gets an unused id. */
export function appendShifts(shifts, addedShifts) {
  const firstId = (shifts.at(-1)?.id ?? -1) + 1;
  return [...shifts, ...addedShifts.map((shift, shiftIndex) => ({ ...shift, id: firstId + shiftIndex }))];
}

/** Lists the branch's assignable members, and then anyone else whom the pattern still names. */
export function listPatternMembers(rotaMembers, namedMembers) {
  const assignableMembers = rotaMembers
    .filter(({ isAssignable }) => isAssignable)
    .map((member) => ({ ...member, hours: null }));
  return [
    ...assignableMembers,
    ...namedMembers.filter(({ id }) => assignableMembers.every((member) => member.id !== id)),
  ];
}
