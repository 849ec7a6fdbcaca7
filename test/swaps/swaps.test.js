import { screen } from '@testing-library/react-native';
import { buildSwap, buildSwapShift } from '../factories/swaps';
import { pressButton } from '../support/interactions';
import { apiMock, listRequestBodies, renderApp } from '../support/renderApp';

describe('swap picker', () => {
  const toMember = { id: 'member-2', name: 'Tom Hale' };
  const warning = 'No pharmacist 09:00 – 17:00 on Wed 13 Jan.';

  beforeEach(async () => {
    const toShift = buildSwapShift({ id: 'shift-2', date: '2027-01-14' });
    apiMock.onGet('/shifts/shift-1/swap-options').reply(200, {
      fromShift: buildSwapShift(),
      exchanges: [{ toMember, toShift, isRoleMismatch: false }],
      giveAways: [],
    });
    apiMock.onPost('/swaps/preview').reply(200, { needsApproval: true, warnings: [warning] });
    apiMock.onPost('/swaps').reply(201, buildSwap({ toMember }));
    await renderApp({ path: '/shifts/shift-1/swap' });
    await pressButton(/^Thu 14 Jan/);
  });

  it('shows the warnings and the approval step before sending', async () => {
    expect(await screen.findByText(warning)).toBeOnTheScreen();
    expect(screen.getByText('Nothing changes until Tom accepts and a manager approves.')).toBeOnTheScreen();
  });

  it('sends the selected shift and colleague', async () => {
    await screen.findByText(warning);

    await pressButton('Send offer');

    expect(listRequestBodies('post', '/swaps')).toEqual([
      { fromShiftId: 'shift-1', toShiftId: 'shift-2', toMembershipId: 'member-2' },
    ]);
  });
});

describe('swap detail', () => {
  beforeEach(async () => {
    apiMock.onGet('/swaps/swap-1').reply(200, buildSwap({ canAccept: true, canDecline: true }));
    await renderApp({ path: '/swaps/swap-1' });
  });

  it('shows the reason for a refused acceptance', async () => {
    apiMock
      .onPost('/swaps/swap-1/accept')
      .reply(409, { code: 'shift_has_draft_change', message: 'Your manager is changing this shift' });

    await pressButton('Accept');

    expect(await screen.findByText('Your manager is changing this shift')).toBeOnTheScreen();
  });

  it('requires confirmation before declining', async () => {
    await pressButton('Decline');

    expect(await screen.findByText('Decline this swap?')).toBeOnTheScreen();
    expect(listRequestBodies('post', '/swaps/swap-1/decline')).toEqual([]);
  });
});

it('disables the claim of an open shift that the preview refuses', async () => {
  apiMock
    .onGet('/swap-overview')
    .reply(200, { activeSwaps: [], openShifts: [buildSwapShift({ isOffered: true })] });
  apiMock
    .onPost('/swaps/preview')
    .reply(409, { code: 'shift_taken', message: 'Someone else has that shift now.' });
  await renderApp({ path: '/swaps' });

  await pressButton(/^Claim Wed 13 Jan/);

  expect(await screen.findByText('Someone else has that shift now.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Claim shift' })).toBeDisabled();
});
