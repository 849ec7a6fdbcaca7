/**
 * Returns the latest version that starts by `date`, or null.
 *
 * @param {object[]} versions One member's contract versions in ascending `startDate` order.
 */
export function findContractOn(versions, date) {
  return versions.findLast((version) => version.startDate <= date) ?? null;
}

/** Returns the overtime threshold of the week that ends on `weekEnd`, or null when there is none. */
export function getWeeklyThresholdMinutes(organisation, versions, weekEnd) {
  const thresholdHours = organisation.weeklyThresholdHours ?? findContractOn(versions, weekEnd)?.hoursPerWeek;
  return thresholdHours ? Math.round(thresholdHours * 60) : null;
}
