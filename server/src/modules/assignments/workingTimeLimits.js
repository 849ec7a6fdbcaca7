const ADULT_AGE = 18;

const ADULT_LIMITS = {
  qualifier: '',
  minDailyRestMinutes: 11 * 60,
  maxMinutesWithoutBreak: 6 * 60,
  minBreakMinutes: 20,
  maxDailyMinutes: Infinity,
  maxWeeklyMinutes: 48 * 60,
};

const UNDER_18_LIMITS = {
  qualifier: ' for under-18s',
  minDailyRestMinutes: 12 * 60,
  maxMinutesWithoutBreak: 4.5 * 60,
  minBreakMinutes: 30,
  maxDailyMinutes: 8 * 60,
  maxWeeklyMinutes: 40 * 60,
};

/** Returns the limits that apply on `date`. A member without a `dateOfBirth` is treated as an adult. */
export function getWorkingTimeLimits(dateOfBirth, date) {
  if (!dateOfBirth) return ADULT_LIMITS;
  // Compared as text, so that someone born on 29 February reaches `ADULT_AGE` on 1 March.
  const adultDate = `${Number(dateOfBirth.slice(0, 4)) + ADULT_AGE}${dateOfBirth.slice(4)}`;
  return date < adultDate ? UNDER_18_LIMITS : ADULT_LIMITS;
}
