import { calculateShiftMinutes } from './shiftTimes.js';

/** Converts a row of either copy to `shiftSchema`. */
export function describeShift(shift) {
  const { id, membershipId, date, startTime, endTime, start, end, breakMin, label, note } = shift;
  return {
    id,
    membershipId,
    date,
    startTime,
    endTime,
    start,
    end,
    breakMin,
    label,
    note,
    minutes: calculateShiftMinutes(shift),
  };
}

/** Converts a shift that a bulk change could not apply as requested to `shiftNoticeSchema`. */
export const describeShiftNotice = ({ date, startTime, endTime }, reason) => ({
  date,
  startTime,
  endTime,
  reason,
});
