import { findContractOn } from './contractTerms.js';

export const findHourlyRateOn = (versions, date) => findContractOn(versions, date)?.hourlyRate ?? null;

/**
 * Whether any date that has an hourly rate in `oldVersions` has a different one, or none, in `newVersions`.
 * Moving or deleting a version can do that without touching a rate field. Both lists are oldest first.
 */
export function hasRateChange(oldVersions, newVersions) {
  return [...oldVersions, ...newVersions].some(({ startDate }) => {
    const oldRate = findHourlyRateOn(oldVersions, startDate);
    return oldRate !== null && oldRate !== findHourlyRateOn(newVersions, startDate);
  });
}
