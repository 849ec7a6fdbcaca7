import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';

jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('@gorhom/bottom-sheet/mock'));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('socket.io-client', () => ({ io: jest.requireActual('../fakes/socket').createFakeSocket }));
// A build embeds app.json in expo-constants, where expo-linking reads the URL scheme.
jest.mock('expo-constants', () => {
  const constantsModule = jest.requireActual('expo-constants');
  const expoConfig = jest.requireActual('../../app.json').expo;
  return { ...constantsModule, __esModule: true, default: { executionEnvironment: 'bare', expoConfig } };
});

// Timers are fake, so this timeout bounds the simulated time that `findBy` and `waitFor` advance.
configure({ asyncUtilTimeout: 3000 });

// The dropdown opens only after `measureInWindow` has called its callback.
const nativeMethods = jest.requireActual('@react-native/jest-preset/jest/MockNativeMethods').default;

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2027-01-12T09:41:00Z') });
  nativeMethods.measureInWindow.mockImplementation((callback) => callback(0, 0, 358, 56));
  onlineManager.setOnline(true);
  await AsyncStorage.clear();
});
