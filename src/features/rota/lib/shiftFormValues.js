const DEFAULT_SHIFT = { startTime: '09:00', endTime: '17:00', breakMin: 0, label: '' };

/** Converts a shift to the values of `ShiftFields`. */
export function toShiftFormValues({ membershipId, weekday, startTime, endTime, breakMin, label }) {
  return { membershipId, weekday, startTime, endTime, breakMin: String(breakMin), label };
}

/** Returns a new shift for `cell`, with the times and label of the last of `shifts` in the same row. */
export function buildNewShift({ membershipId, weekday }, shifts) {
  const { startTime, endTime, breakMin, label } =
    shifts.findLast((shift) => shift.membershipId === membershipId) ?? DEFAULT_SHIFT;
  return { membershipId, weekday, startTime, endTime, breakMin, label };
}

/** An empty break field means no break. The server parses any other text. */
export const normaliseBreakText = (breakText) => breakText.trim() || '0';
