import { getDistance } from 'geolib';

const formatDistance = (distanceM) =>
  distanceM < 1000 ? `${distanceM} m` : `${Number((distanceM / 1000).toFixed(1))} km`;

/** Predicts the server's location check, so that the reason can be asked for offline. Returns null when it passes. */
export function findLocationProblem(branch, position) {
  if (position.status === 'denied') {
    return {
      title: "We can't see your location",
      message: `${branch.name} checks where you are when you clock in, and at no other time. You can allow this in Settings.`,
    };
  }
  if (position.status !== 'located') {
    return {
      title: "We couldn't find your location",
      message: 'This often happens indoors. If it keeps happening, check that location is switched on.',
    };
  }
  const distanceM = getDistance(position, branch);
  if (distanceM <= branch.radiusM) return null;
  return {
    title: `You're ${formatDistance(distanceM)} away`,
    message: `${branch.name} expects clock-ins within ${branch.radiusM} m. If you are there, check that precise location is on.`,
  };
}
