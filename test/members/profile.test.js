import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { buildContract, buildMemberProfile } from '../factories/members';
import { buildManagerProfile } from '../factories/profiles';
import { fillField, pressButton } from '../support/interactions';
import { apiMock, listRequestBodies, renderApp } from '../support/renderApp';

const MEMBER_PATH = '/members/member-2';
const CONTRACTS_PATH = `${MEMBER_PATH}/contracts`;

function renderProfile({ member = buildMemberProfile(), ...historyOverrides } = {}) {
  const history = {
    versions: [buildContract({ hourlyRate: 13 })],
    canEdit: true,
    canEditRate: true,
    ...historyOverrides,
  };
  apiMock.onAny(MEMBER_PATH).reply(200, member).onAny(CONTRACTS_PATH).reply(200, history);
  return renderApp({ profile: buildManagerProfile(), path: MEMBER_PATH });
}

it('opens the dialler without the trunk prefix of an international number', async () => {
  await renderProfile();

  await pressButton('Call');

  expect(Linking.openURL).toHaveBeenCalledWith('tel:+447700900123');
});

it('hides the actions that the server does not allow', async () => {
  await renderProfile({
    member: buildMemberProfile({ canEditDetails: false, canRemove: false }),
    canEdit: false,
  });

  await screen.findByText('£13.00');

  expect(screen.queryByRole('button', { name: /^(Edit|New terms|Remove from the team)$/ })).toBeNull();
});

it('refers to an Owner when the user cannot issue a personal code', async () => {
  await renderProfile({ member: buildMemberProfile({ hasAccount: false, isLinkable: true }) });

  expect(await screen.findByText('An Owner can invite them.')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Invite' })).toBeNull();
});

it('saves a role label that was typed but not yet added', async () => {
  await renderProfile();
  await pressButton('Edit');
  await fillField('Add a job', 'Keyholder ');

  await pressButton('Save details');

  expect(listRequestBodies('put', MEMBER_PATH)).toMatchObject([{ roleLabels: ['Dispenser', 'Keyholder'] }]);
});

it('adds a contract version from today with the current terms', async () => {
  await renderProfile();
  await pressButton('New terms');
  await fillField('Hourly rate', '£13,50');

  await pressButton('Save contract');

  expect(listRequestBodies('post', CONTRACTS_PATH)).toMatchObject([
    { startDate: '2027-01-12', hoursPerWeek: '20', hourlyRate: '£13,50', workingWeekdays: [1, 2, 4, 5] },
  ]);
});

it('neither shows nor sends the hourly rate without canEditRate', async () => {
  await renderProfile({ versions: [buildContract()], canEditRate: false });
  await pressButton('New terms');
  expect(screen.queryByLabelText('Hourly rate')).toBeNull();

  await pressButton('Save contract');

  expect(listRequestBodies('post', CONTRACTS_PATH)[0]).not.toHaveProperty('hourlyRate');
});

it("shows the server's refusal in the removal confirmation", async () => {
  apiMock
    .onPost(`${MEMBER_PATH}/remove`)
    .reply(409, { code: 'last_owner', message: 'An organisation needs an Owner.' });
  await renderProfile();
  await pressButton('Remove from the team');

  await pressButton('Remove');

  expect(await screen.findByText('An organisation needs an Owner.')).toBeVisible();
});
