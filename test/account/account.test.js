import { screen } from '@testing-library/react-native';
import { buildProfile } from '../factories/profiles';
import { fillField, pressButton } from '../support/interactions';
import { apiMock, listRequestBodies, renderApp } from '../support/renderApp';

let services;

beforeEach(async () => {
  services = await renderApp({ path: '/account' });
});

async function submitDeletion() {
  await pressButton('Delete account');
  await fillField('Password', 'a long passphrase');
  await pressButton('Delete my account');
}

it('shows the saved details from the response', async () => {
  apiMock.onPut('/account').reply(200, buildProfile({ membership: { phone: '07700 900123' } }));
  await pressButton('Edit details');
  await fillField('Phone', '07700 900123');

  await pressButton('Save details');

  expect(await screen.findByText('07700 900123')).toBeVisible();
});

it('sends the password with a changed email', async () => {
  apiMock.onPut('/account').reply(200, buildProfile());
  await pressButton('Edit details');
  await fillField('Email', 'new.address@example.com');
  await fillField('Password', 'a long passphrase');

  await pressButton('Save details');

  expect(listRequestBodies('put', '/account')).toMatchObject([
    { email: 'new.address@example.com', currentPassword: 'a long passphrase' },
  ]);
});

it('does not require the password after a changed email is restored', async () => {
  const profile = buildProfile();
  apiMock.onPut('/account').reply(200, profile);
  await pressButton('Edit details');
  await fillField('Email', 'new.address@example.com');
  await fillField('Email', profile.user.email);

  await pressButton('Save details');

  expect(listRequestBodies('put', '/account')).toEqual([
    { name: profile.user.name, email: profile.user.email, phone: '' },
  ]);
});

it('shows a wrong current password at its field', async () => {
  apiMock.onPut('/account/password').reply(400, {
    code: 'validation_failed',
    message: 'Refused.',
    fieldErrors: { currentPassword: 'Wrong password.' },
  });
  await pressButton('Change password');
  await fillField('Current password', 'incorrect');
  await fillField('New password', 'a long passphrase');

  await pressButton('Save password');

  expect(await screen.findByText('Wrong password.')).toBeVisible();
});

it('erases the tokens after account deletion', async () => {
  apiMock.onPost('/account/delete').reply(204);

  await submitDeletion();

  expect(await screen.findByRole('button', { name: 'Create account' })).toBeVisible();
  expect(await services.tokenStorage.loadTokens()).toBeNull();
});

it('shows the reason when account deletion is refused', async () => {
  apiMock.onPost('/account/delete').reply(409, { code: 'last_owner', message: "You're the only Owner." });

  await submitDeletion();

  expect(await screen.findByText("You're the only Owner.")).toBeVisible();
});
