import { QueryClient } from '@tanstack/react-query';
import AxiosMockAdapter from 'axios-mock-adapter';
import { configureHttpClient, httpClient } from '../../src/api/httpClient';
import { selectIsSignedIn } from '../../src/store/authSessionSlice';
import { createStore } from '../../src/store/createStore';
import { TOKENS } from '../factories/profiles';
import { createFakeServices } from '../fakes/services';

const NEW_TOKENS = { accessToken: 'access-2', refreshToken: 'refresh-2' };
const UNAUTHENTICATED_BODY = { code: 'unauthenticated', message: 'Please sign in again.' };

const apiMock = new AxiosMockAdapter(httpClient);
let store;

beforeEach(() => {
  const { apiUrl, tokenStorage } = createFakeServices(TOKENS);
  store = createStore({ tokenStorage, queryClient: new QueryClient() });
  configureHttpClient({ apiUrl, store });
  apiMock.reset();
  apiMock
    .onGet('/me')
    .reply(({ headers }) =>
      headers.Authorization === 'Bearer access-2' ? [200, {}] : [401, UNAUTHENTICATED_BODY],
    );
});

it('resends concurrent requests after one shared refresh', async () => {
  apiMock.onPost('/auth/refresh').replyOnce(200, NEW_TOKENS);

  const responses = await Promise.all([httpClient.get('/me'), httpClient.get('/me')]);

  expect(responses.map(({ status }) => status)).toEqual([200, 200]);
});

it('signs out when the refresh is refused', async () => {
  apiMock.onPost('/auth/refresh').reply(401, UNAUTHENTICATED_BODY);

  await expect(httpClient.get('/me')).rejects.toThrow();

  expect(selectIsSignedIn(store.getState())).toBe(false);
});

it.each([
  ['a network error', (handler) => handler.networkError()],
  ['a timeout', (handler) => handler.timeout()],
  ['status 503', (handler) => handler.reply(503)],
  ['a 401 from a captive portal', (handler) => handler.reply(401, '<html></html>')],
])('stays signed in when the refresh fails with %s', async (_description, configureHandler) => {
  configureHandler(apiMock.onPost('/auth/refresh'));

  await expect(httpClient.get('/me')).rejects.toThrow();

  expect(selectIsSignedIn(store.getState())).toBe(true);
});
