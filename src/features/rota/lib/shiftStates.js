/** Whether a shift is open, or its assignee is absent. */
export const needsCover = (shift) => shift.membershipId === null || Boolean(shift.isAssigneeAway);
