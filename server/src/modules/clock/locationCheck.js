import { getDistance } from 'geolib';

const FLAGS_BY_POSITION_STATUS = { denied: 'locationDenied', unavailable: 'locationUnavailable' };

/** Returns `flag` with the entry's location columns. A branch without the check stores no position. */
export function checkLocation(branch, position) {
  if (!branch.requireLocation) return { flag: null };
  if (position.status !== 'located') return { flag: FLAGS_BY_POSITION_STATUS[position.status] };

  const distanceM = getDistance(position, branch);
  return {
    flag: distanceM > branch.radiusM ? 'outsideRadius' : null,
    distanceM,
    inLat: position.lat,
    inLng: position.lng,
  };
}
