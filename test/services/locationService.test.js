import * as Location from 'expo-location';
import { locationService } from '../../src/services/locationService';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

beforeEach(() => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
});

it('returns the coordinates of a fix', async () => {
  Location.getCurrentPositionAsync.mockResolvedValue({ coords: { latitude: 53.96, longitude: -1.08 } });

  expect(await locationService.getCurrentPosition()).toEqual({ status: 'located', lat: 53.96, lng: -1.08 });
});

it('returns denied when permission is refused', async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await locationService.getCurrentPosition()).toEqual({ status: 'denied' });
});

it('returns unavailable when location services are disabled', async () => {
  Location.getCurrentPositionAsync.mockRejectedValue(new Error('Location services are disabled'));

  expect(await locationService.getCurrentPosition()).toEqual({ status: 'unavailable' });
});

it('returns unavailable after exactly 10 s without a fix', async () => {
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
  const handleResult = jest.fn();
  locationService.getCurrentPosition().then(handleResult);

  await jest.advanceTimersByTimeAsync(9999);
  expect(handleResult).not.toHaveBeenCalled();

  await jest.advanceTimersByTimeAsync(1);
  expect(handleResult).toHaveBeenCalledWith({ status: 'unavailable' });
});
