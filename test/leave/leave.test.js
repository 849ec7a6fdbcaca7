import { screen } from '@testing-library/react-native';
import {
  buildLeaveBalance,
  buildLeavePreview,
  buildLeaveRequest,
  NEXT_LEAVE_YEAR,
} from '../factories/absences';
import { buildManagerProfile } from '../factories/profiles';
import { fillField, pressButton, pressControl } from '../support/interactions';
import { apiMock, listRequestBodies, renderApp } from '../support/renderApp';

const BALANCE_URL = '/members/member-1/leave-balance';

beforeEach(() => {
  apiMock.onGet(/^\/members\/member-1\/(leave|sickness)$/).reply(200, { items: [], nextCursor: null });
});

describe('leave overview', () => {
  it("shows the selected leave year's balance", async () => {
    const nextBalance = buildLeaveBalance({ leaveYear: NEXT_LEAVE_YEAR, remainingDays: -1.5 });
    apiMock.onGet(BALANCE_URL).reply(({ params }) => [200, params.date ? nextBalance : buildLeaveBalance()]);
    await renderApp({ path: '/leave' });
    await pressButton('Apr 2026 – Mar 2027, change');

    await pressControl('radio', 'Apr 2027 – Mar 2028');

    expect(await screen.findByText('−1.5')).toBeVisible();
  });

  it('sends the suggested part-year figure as a negative adjustment', async () => {
    const suggestedAdjustment = {
      startDate: '2026-10-01',
      allowanceDays: 12.5,
      days: -12.5,
      reason: 'Part year',
    };
    apiMock.onGet(BALANCE_URL).reply(200, buildLeaveBalance({ canManage: true, suggestedAdjustment }));
    await renderApp({ profile: buildManagerProfile(), path: '/leave/members/member-1' });
    await pressButton('Adjust allowance');
    await pressButton('Use this');

    await pressButton('Save adjustment');

    expect(listRequestBodies('post', '/members/member-1/leave-adjustments')).toEqual([
      { date: '2026-04-01', days: '-12.5', reason: 'Part year' },
    ]);
  });
});

describe('leave form', () => {
  async function selectFirstDate(previewOverrides) {
    apiMock.onPost('/leave/preview').reply(200, buildLeavePreview(previewOverrides));
    await renderApp({ path: '/leave/new' });
    await pressButton('Wednesday 20 January');
  }

  it("warns that the previous night's shift will open", async () => {
    await selectFirstDate({ opensPreviousNightShift: true });

    expect(await screen.findByText(/The previous night's shift runs into this leave/)).toBeVisible();
  });

  it('sends a morning as halfEnd', async () => {
    await selectFirstDate();
    await pressControl('tab', 'Morning');

    await pressButton('Send request');

    expect(listRequestBodies('post', '/leave')).toEqual([
      {
        type: 'annual',
        startDate: '2027-01-20',
        endDate: '2027-01-20',
        halfStart: false,
        halfEnd: true,
        note: '',
      },
    ]);
  });

  it('clears the half day when the range is extended into the next month', async () => {
    await selectFirstDate();
    await pressControl('tab', 'Morning');
    await pressButton('Next month');
    await pressButton('Monday 1 February');

    await pressButton('Send request');

    expect(listRequestBodies('post', '/leave')).toMatchObject([
      { startDate: '2027-01-20', endDate: '2027-02-01', halfEnd: false },
    ]);
  });

  it('warns about the balance and an uncharged shift without disabling the button', async () => {
    await selectFirstDate({
      dates: [{ date: '2027-01-20', chargedDays: 0, bankHoliday: null, isRostered: true }],
      balanceEffect: { message: 'Goes 1 day over the allowance.', isOverBalance: true },
    });

    expect(
      await screen.findByText(/Goes 1 day over the allowance\. Wed 20 Jan is on the rota but counts as 0\./),
    ).toBeVisible();
    expect(screen.getByRole('button', { name: 'Send request' })).toBeEnabled();
  });

  it('disables the button when the dates would be refused', async () => {
    await selectFirstDate({ blocker: 'You already have a request for 20 Jan.' });

    expect(await screen.findByText('You already have a request for 20 Jan.')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Send request' })).toBeDisabled();
  });
});

describe('leave decision', () => {
  const renderRequest = () =>
    renderApp({ profile: buildManagerProfile(), path: '/leave/requests/request-1' });

  beforeEach(() => {
    apiMock.onGet('/leave/request-1').replyOnce(200, buildLeaveRequest({ canDecide: true, canCancel: true }));
  });

  it('shows a decline from the response before the refetch completes', async () => {
    apiMock.onGet('/leave/request-1').reply(() => new Promise(() => {}));
    apiMock
      .onPost('/leave/request-1/decide', { decision: 'decline', reason: 'Stocktake' })
      .reply(200, buildLeaveRequest({ status: 'declined' }));
    await renderRequest();
    await pressButton('Decline');
    await fillField('Reason', 'Stocktake');

    await pressButton('Decline request');

    expect(await screen.findByText('Declined')).toBeVisible();
  });

  it("shows the refusal and another approver's decision after a 409", async () => {
    apiMock
      .onGet('/leave/request-1')
      .reply(200, buildLeaveRequest({ status: 'declined', deciderName: 'Sam Okoro' }));
    apiMock
      .onPost('/leave/request-1/decide')
      .reply(409, { code: 'leave_status_changed', message: 'Already declined.' });
    await renderRequest();

    await pressButton('Approve');

    expect(await screen.findByText('Already declined.')).toBeOnTheScreen();
    expect(await screen.findByText('Declined by Sam Okoro')).toBeVisible();
  });
});
