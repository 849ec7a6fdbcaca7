const getAssigneeName = ({ members }, { membershipId }) =>
  members.find(({ id }) => id === membershipId)?.name ?? null;

function listColleagues(rotaWeek, shift) {
  return rotaWeek.shifts
    .filter((other) => other.id !== shift.id && other.membershipId !== null && !other.isAssigneeAway)
    .filter((other) => other.start < shift.end && shift.start < other.end)
    .map((other) => ({ ...other, shiftId: other.id, name: getAssigneeName(rotaWeek, other) }));
}

/**
 * Builds a `ShiftDetail` from cached responses, or returns undefined when none contains `shiftId`.
 *
 * @param {{ myWeek?: object, rotaWeek?: object, branches: object[] }} cache `rotaWeek` contains the shift.
 */
export function buildCachedShiftDetail(shiftId, { myWeek, rotaWeek, branches }) {
  const ownShift = myWeek?.shifts.find(({ id }) => id === shiftId);
  if (ownShift?.colleagues || !rotaWeek) return ownShift;

  const shift = rotaWeek.shifts.find(({ id }) => id === shiftId);
  return {
    ...shift,
    branchId: rotaWeek.branchId,
    branchName: branches.find(({ id }) => id === rotaWeek.branchId)?.name,
    memberName: getAssigneeName(rotaWeek, shift),
    previousTimes: ownShift?.previousTimes ?? null,
    colleagues: listColleagues(rotaWeek, shift),
  };
}
