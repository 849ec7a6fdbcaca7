// Development entry. A phone uses the device services; a browser receives stand-ins.
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { App } from '../src/App';
import { createDeviceServices } from '../src/services/deviceServices';
import { createBrowserServices } from './browser/browserServices';
import { createFakePushService } from './fakePush';

const API_PORT = 4000;
const isBrowser = Platform.OS === 'web';

function getApiUrl() {
  const metroHostname = isBrowser ? window.location.hostname : Constants.expoConfig.hostUri.split(':')[0];
  // End-to-end tests define ROTALOOM_API_URL, because each starts its own server.
  return (
    globalThis.ROTALOOM_API_URL ?? process.env.EXPO_PUBLIC_API_URL ?? `http://${metroHostname}:${API_PORT}`
  );
}

const apiUrl = getApiUrl();
const services = {
  ...createDeviceServices(apiUrl),
  push: createFakePushService(apiUrl),
  ...(isBrowser && createBrowserServices()),
};

registerRootComponent(() => <App services={services} />);
