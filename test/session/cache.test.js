import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import { buildProfile, TOKENS } from '../factories/profiles';
import { getFakeSocket } from '../fakes/socket';
import { pressButton, setOnline, waitForCachePersistence } from '../support/interactions';
import { apiMock, listRequestBodies, renderApp } from '../support/renderApp';

async function readStoredText() {
  await waitForCachePersistence();
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

beforeEach(async () => {
  await renderApp({ path: '/more' });
  await waitForCachePersistence();
});

it('opens from the persisted profile after an offline cold start', async () => {
  screen.unmount();
  await setOnline(false);

  await renderApp({ path: '/more' });

  expect(await screen.findByText('Corner Pharmacy')).toBeVisible();
});

it('erases the persisted cache at sign-out', async () => {
  await pressButton('Sign out');
  await pressButton('Sign out');

  expect(await readStoredText()).not.toContain('Corner Pharmacy');
});

it('revokes the auth session on reconnect after an offline sign-out', async () => {
  await setOnline(false);
  await pressButton('Sign out');
  await pressButton('Sign out');

  await setOnline(true);

  expect(listRequestBodies('post', '/auth/logout')).toEqual([{ refreshToken: TOKENS.refreshToken }]);
});

it("erases the organisation's data when the member is removed", async () => {
  apiMock
    .onGet('/me')
    .reply(200, { ...buildProfile(), membership: null, organisation: null, branches: [], memberships: [] });

  await act(async () => getFakeSocket().emit('disconnect'));

  await waitFor(() => expect(screen.queryByText('Corner Pharmacy')).toBeNull());
  expect(await readStoredText()).not.toContain('Corner Pharmacy');
});
