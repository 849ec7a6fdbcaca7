import { act, render, screen, waitFor } from '@testing-library/react-native';
import AxiosMockAdapter from 'axios-mock-adapter';
import { Linking } from 'react-native';
import { httpClient } from '../../src/api/httpClient';
import { App } from '../../src/App';
import { buildProfile, TOKENS } from '../factories/profiles';
import { createFakeServices } from '../fakes/services';

/** The API. A request without a handler gets 404. */
export const apiMock = new AxiosMockAdapter(httpClient);

const urlListeners = new Set();

beforeEach(() => {
  apiMock.reset();
  Linking.addEventListener.mockImplementation((_eventName, listener) => {
    urlListeners.add(listener);
    return { remove: () => urlListeners.delete(listener) };
  });
});

export function openDeepLink(path) {
  return act(async () => urlListeners.forEach((listener) => listener({ url: `rotaloom:/${path}` })));
}

/**
 * Renders the whole app with fake device services, and returns the services.
 *
 * @param {object} [options]
 * @param {object | null} [options.profile] Null starts signed out.
 * @param {string} [options.path] A deep link to open, such as `/branches`.
 * @param {object} [options.services] Replaces some of the fake services.
 */
export async function renderApp({ profile = buildProfile(), path, services: serviceOverrides } = {}) {
  const services = { ...createFakeServices(profile && TOKENS), ...serviceOverrides };
  if (profile) apiMock.onGet('/me').reply(200, profile);

  render(<App services={services} />);
  await waitFor(() => expect(screen.queryAllByRole('heading')).not.toHaveLength(0));
  if (path) await openDeepLink(path);
  return services;
}

/** Lists the parsed JSON bodies of the requests sent with `method` to `url`. */
export function listRequestBodies(method, url) {
  return apiMock.history[method]
    .filter((request) => request.url === url)
    .map((request) => JSON.parse(request.data ?? null));
}
