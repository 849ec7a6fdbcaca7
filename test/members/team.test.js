import { screen } from '@testing-library/react-native';
import { searchMembers } from '../../src/features/members';
import { buildMemberSummary } from '../factories/members';
import { buildManagerProfile, buildProfile } from '../factories/profiles';
import { fillField, pressButton, pressControl } from '../support/interactions';
import { apiMock, renderApp } from '../support/renderApp';

const members = [
  buildMemberSummary({ id: 'member-2', name: 'Łukasz Wójcik', roleLabels: ['Counter'] }),
  buildMemberSummary({ id: 'member-3', name: "Siobhán O'Neill", status: 'removed' }),
  buildMemberSummary({ id: 'member-4', name: 'Zoë Carter', status: 'pending', canAdmit: true }),
];

beforeEach(() => {
  apiMock.onGet('/members').reply(200, members);
});

describe('searchMembers', () => {
  it.each([
    ['WOJCIK lukasz ', 'Łukasz Wójcik'],
    ['o’neill', "Siobhán O'Neill"],
    ['zoe', 'Zoë Carter'],
    ['counter', 'Łukasz Wójcik'],
  ])('matches %j to %s', (searchText, expectedName) => {
    expect(searchMembers(members, searchText)).toMatchObject([{ name: expectedName }]);
  });
});

describe('Team tab', () => {
  it('lists a removed member only under Former', async () => {
    await renderApp({ profile: buildManagerProfile(), path: '/team' });
    await screen.findByText('Łukasz Wójcik');
    expect(screen.queryByText("Siobhán O'Neill")).toBeNull();

    await pressControl('tab', 'Former 1');

    expect(screen.getByText("Siobhán O'Neill")).toBeVisible();
  });

  it('searches current and former members', async () => {
    await renderApp({ profile: buildManagerProfile(), path: '/team' });
    await pressButton('Search staff');

    await fillField('Search by name or job', 'siobhan');

    expect(await screen.findByText("Siobhán O'Neill")).toBeVisible();
    expect(screen.queryByText('Łukasz Wójcik')).toBeNull();
  });

  it('admits an applicant with one press', async () => {
    apiMock.onPost('/members/member-4/admit').reply(204);
    await renderApp({ profile: buildManagerProfile(), path: '/team' });

    await pressButton('Admit Zoë Carter');

    expect(await screen.findByText('Zoë is on the team')).toBeOnTheScreen();
  });

  it('hides Add staff and Invite from a holder of only staff.view', async () => {
    await renderApp({ profile: buildProfile({ permissions: ['staff.view'] }), path: '/team' });

    await screen.findByText('Łukasz Wójcik');

    expect(screen.queryByRole('button', { name: /^(Add staff|Invite)$/ })).toBeNull();
  });
});

describe('Add staff', () => {
  it('explains the skipped lines and keeps the text when no name is usable', async () => {
    apiMock.onPost('/members/preview').reply(200, {
      names: [],
      skippedLines: [{ lineNumber: 1, text: 'Tom Hale', reason: 'Already on the team.' }],
    });
    await renderApp({ profile: buildManagerProfile(), path: '/members/new' });
    await fillField('Names, one on each line', 'Tom Hale');

    await pressButton('Continue');

    expect(await screen.findByText('Line 1: Already on the team.')).toBeVisible();
    await pressButton('Edit the list');
    expect(screen.getByLabelText('Names, one on each line')).toHaveDisplayValue('Tom Hale');
  });
});
