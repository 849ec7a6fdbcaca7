export const hasOverlap = (entry) => entry.flags.includes('overlap');

export const needsReview = (entry) => entry.flags.length > 0 && entry.status !== 'approved';

/** Returns `flags` with each truthy value of `candidates`, without duplicates. */
export const addFlags = (flags, ...candidates) => [...new Set([...flags, ...candidates.filter(Boolean)])];

export const removeFlag = (flags, removedFlag) => flags.filter((flag) => flag !== removedFlag);

/** `500 m` or `2.4 km` */
const formatDistance = (distanceM) =>
  distanceM < 1000
    ? `${distanceM} m`
    : `${(distanceM / 1000).toLocaleString('en-GB', { maximumFractionDigits: 1 })} km`;

const FLAG_TITLES = {
  locationDenied: 'Location not shared',
  locationUnavailable: 'Location not found',
  deviceClock: "Phone's clock was wrong",
  overlap: 'Overlaps another entry',
  forgottenClockOut: 'No clock-out after 14 h',
  memberRemoved: 'Left the team while clocked in',
  afterLock: 'Arrived after payroll was locked',
};

export const getFlagTitle = (flag, { distanceM }) =>
  flag === 'outsideRadius' ? `Clocked in ${formatDistance(distanceM)} away` : FLAG_TITLES[flag];
