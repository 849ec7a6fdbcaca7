import * as Location from 'expo-location';

const FIX_TIMEOUT_MS = 10_000;

async function readPosition() {
  try {
    const { coords } = await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High });
    return { status: 'located', lat: coords.latitude, lng: coords.longitude };
  } catch {
    // Location services are switched off, or the provider failed.
    return { status: 'unavailable' };
  }
}

export const locationService = {
  /** @returns {Promise<{ status: 'located', lat: number, lng: number } | { status: 'denied' | 'unavailable' }>} */
  async getCurrentPosition() {
    const { granted } = await Location.requestForegroundPermissionsAsync();
    if (!granted) return { status: 'denied' };

    // expo-location has no timeout option.
    let timeoutId;
    const timeout = new Promise((resolve) => {
      timeoutId = setTimeout(() => resolve({ status: 'unavailable' }), FIX_TIMEOUT_MS);
    });
    return Promise.race([readPosition(), timeout]).finally(() => clearTimeout(timeoutId));
  },
};
