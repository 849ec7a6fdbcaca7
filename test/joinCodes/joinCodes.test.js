import { screen } from '@testing-library/react-native';
import { buildJoinCode, buildProfileWithoutMembership, buildRole } from '../factories/organisations';
import { buildOwnerProfile, TOKENS } from '../factories/profiles';
import { fillField, pressButton } from '../support/interactions';
import { apiMock, listRequestBodies, renderApp } from '../support/renderApp';

describe('join form', () => {
  beforeEach(() => renderApp({ profile: buildProfileWithoutMembership(), path: '/join' }));

  it.each([' k7qm - 2xpd\n', 'Join Corner Pharmacy on Rotaloom: rotaloom://join?code=K7QM2XPD'])(
    'reads the code from the pasted text %j',
    async (pastedText) => {
      await fillField('Join code', pastedText);

      await pressButton('Join');

      expect(listRequestBodies('post', '/join-codes/redeem')).toEqual([{ code: 'K7QM2XPD' }]);
    },
  );

  it('replaces typed characters with a pasted code', async () => {
    await fillField('Join code', 'AB');

    await fillField('Join code', 'ABk7qm-2xpd');

    expect(screen.getByLabelText('Join code')).toHaveDisplayValue('K7QM2XPD');
  });

  it('keeps an unrecognised code beside its error', async () => {
    const message = 'Code not recognised';
    apiMock
      .onPost('/join-codes/redeem')
      .reply(404, { code: 'code_not_recognised', message, fieldErrors: { code: message } });
    await fillField('Join code', 'K7QM2XPD');

    await pressButton('Join');

    expect(await screen.findByText(message)).toBeVisible();
    expect(screen.getByLabelText('Join code')).toHaveDisplayValue('K7QM2XPD');
  });
});

it('fills in the code of a join link after sign-up', async () => {
  apiMock.onPost('/auth/signup').reply(201, { ...TOKENS, profile: buildProfileWithoutMembership() });
  await renderApp({ profile: null, path: '/join?code=K7QM2XPD' });
  await pressButton('Create account');
  await fillField('Full name', 'Priya Nair');
  await fillField('Email', 'priya@example.com');
  await fillField('Password', 'a long passphrase');

  await pressButton('Create account');

  expect(await screen.findByLabelText('Join code')).toHaveDisplayValue('K7QM2XPD');
});

describe('join code list', () => {
  function renderJoinCodes(items) {
    apiMock.onGet('/join-codes').reply(200, { items, nextCursor: null });
    return renderApp({ profile: buildOwnerProfile(), path: '/join-codes' });
  }

  it('creates a Staff code that needs approval by default, and shows it', async () => {
    apiMock.onGet('/roles').reply(200, [buildRole()]);
    apiMock
      .onPost('/join-codes', { branchId: 'branch-1', roleId: 'role-1', lifetimeDays: 7, autoApprove: false })
      .reply(201, buildJoinCode());
    await renderJoinCodes([]);
    await pressButton('New join code');
    await screen.findByTestId('Role select');

    await pressButton('Create code');

    expect(await screen.findByText('K7QM-2XPD')).toBeVisible();
  });

  it('shares the link', async () => {
    const services = await renderJoinCodes([buildJoinCode()]);
    await pressButton(/^K7QM-2XPD/);

    await pressButton('Share link');

    expect(services.shareText).toHaveBeenCalledWith(expect.stringContaining('rotaloom://join?code=K7QM2XPD'));
  });

  it('does not offer to share an expired code', async () => {
    await renderJoinCodes([buildJoinCode({ status: 'expired' })]);

    await pressButton(/^K7QM-2XPD/);

    expect(screen.getByText(/This code has expired/)).toBeVisible();
    expect(screen.queryByText('Share link')).toBeNull();
  });
});
