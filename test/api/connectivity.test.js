import { refresh as refreshNetworkState } from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { subscribeToDeviceState } from '../../src/api/connectivity';

it('reads the network state again when the app becomes active', () => {
  const unsubscribe = subscribeToDeviceState();
  const [, appStateListener] = AppState.addEventListener.mock.lastCall;

  appStateListener('active');
  unsubscribe();

  expect(refreshNetworkState).toHaveBeenCalledTimes(1);
});
