import { screen } from '@testing-library/react-native';
import { buildPayrollSummary, buildTimesheet, buildTimesheetEntry, DECEMBER } from '../factories/pay';
import { buildManagerProfile, buildProfile } from '../factories/profiles';
import { pressButton } from '../support/interactions';
import { apiMock, listRequestBodies, renderApp } from '../support/renderApp';

function renderTimesheet(overrides) {
  apiMock.onGet('/timesheets/member-2').reply(200, buildTimesheet(overrides));
  return renderApp({ profile: buildManagerProfile(), path: '/timesheets/member-2' });
}

it('approves the unflagged entries in one request', async () => {
  apiMock.onPost('/time-entries/approve').reply(200, []);
  await renderTimesheet({
    entries: [
      buildTimesheetEntry(),
      buildTimesheetEntry({ id: 'entry-2', needsReview: true, flags: [{ title: 'Clocked in 500 m away' }] }),
    ],
  });

  await pressButton('Approve 1 entry');

  expect(listRequestBodies('post', '/time-entries/approve')).toEqual([{ ids: ['entry-1'] }]);
});

it('lists what blocks payroll', async () => {
  await renderTimesheet({ unresolvedCounts: { openEntry: 1, flaggedEntry: 0, amendment: 2 } });

  expect(await screen.findByText(/Waiting on 1 open entry and 2 amendments/)).toBeVisible();
});

it('opens the entry form for a shift with no entry', async () => {
  const shift = { id: 'shift-1', date: '2027-01-05', startTime: '09:00', endTime: '17:00' };
  await renderTimesheet({ entries: [], unworkedShifts: [shift] });

  await pressButton(/09:00 – 17:00/);

  const request = apiMock.history.get.find(({ url }) => url === '/time-entries/defaults');
  expect(request.params).toEqual({ membershipId: 'member-2', shiftId: 'shift-1' });
});

it('has no pay tile when the response has no pay', async () => {
  await renderTimesheet({ pay: null });

  expect(await screen.findByLabelText('31:47 Worked')).toBeVisible();
  expect(screen.queryByText('Pay for hours')).toBeNull();
});

it('steps to an empty previous period that offers a missing-entry request', async () => {
  const emptyPeriod = { period: DECEMBER, entries: [], canAddEntry: false, canRequestEntry: true };
  apiMock
    .onGet('/timesheets/member-1')
    .reply(({ params }) => [200, buildTimesheet(params.date === '2026-12-31' && emptyPeriod)]);
  await renderApp({ path: '/timesheet' });
  await screen.findByText('Entries');

  await pressButton('Previous pay period');

  expect(await screen.findByRole('button', { name: 'Request a missing entry' })).toBeVisible();
});

it('opens the entries behind a payroll figure with only reports.view', async () => {
  apiMock.onGet('/payroll').reply(200, buildPayrollSummary());
  apiMock
    .onGet('/timesheets/member-2')
    .reply(({ params }) => [params.date === '2026-12-31' ? 200 : 404, buildTimesheet()]);
  await renderApp({
    profile: buildProfile({ permissions: ['reports.view'] }),
    path: '/payroll/member-2?date=2026-12-31',
  });

  await pressButton('11:47 Overtime');

  expect(await screen.findByText('08:58 – 17:28')).toBeVisible();
});
