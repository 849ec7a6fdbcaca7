import { screen } from '@testing-library/react-native';
import { buildManagerProfile, buildProfile, TOKENS } from '../factories/profiles';
import { fillField, pressButton, setOnline } from '../support/interactions';
import { apiMock, listRequestBodies, renderApp } from '../support/renderApp';

let services;

beforeEach(async () => {
  services = await renderApp({ profile: null, path: '/sign-in' });
  await fillField('Email', 'priya@example.com');
  await fillField('Password', 'correct horse');
});

it('stores the tokens in secure storage', async () => {
  apiMock.onPost('/auth/login').reply(200, { ...TOKENS, profile: buildProfile() });

  await pressButton('Sign in');

  expect(await services.tokenStorage.loadTokens()).toEqual(TOKENS);
});

it.each([
  ['My Week', 'staff', buildProfile()],
  ['Rota', 'a manager', buildManagerProfile()],
])('opens %s for %s', async (expectedTabName, _role, profile) => {
  apiMock.onPost('/auth/login').reply(200, { ...TOKENS, profile });

  await pressButton('Sign in');

  expect(await screen.findByRole('tab', { name: expectedTabName })).toBeSelected();
});

it("shows the server's message for a wrong password", async () => {
  apiMock.onPost('/auth/login').reply(401, { code: 'invalid_credentials', message: 'Wrong password.' });

  await pressButton('Sign in');

  expect(await screen.findByText('Wrong password.')).toBeVisible();
});

it('resends the same input when Retry is pressed after a timeout', async () => {
  apiMock.onPost('/auth/login').timeout();
  await pressButton('Sign in');

  await pressButton('Retry');

  const expectedBody = { email: 'priya@example.com', password: 'correct horse' };
  expect(listRequestBodies('post', '/auth/login')).toEqual([expectedBody, expectedBody]);
});

it('shows the offline message for a write without a connection', async () => {
  await setOnline(false);

  await pressButton('Sign in');

  expect(await screen.findByText("You're offline")).toBeVisible();
});
