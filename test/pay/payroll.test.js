import { screen, waitFor } from '@testing-library/react-native';
import { buildPayrollSummary, DECEMBER, JANUARY } from '../factories/pay';
import { buildOwnerProfile } from '../factories/profiles';
import { fillField, pressButton, pressControl } from '../support/interactions';
import { apiMock, listRequestBodies, renderApp } from '../support/renderApp';

const profile = buildOwnerProfile();

function renderPayroll(summary = buildPayrollSummary(), checksStatus = 200) {
  apiMock.onGet('/payroll').reply(200, summary);
  apiMock.onGet('/payroll/checks').reply(checksStatus, { totalCount: 0, items: [] });
  return renderApp({ profile, path: '/payroll' });
}

it('shows a missing rate instead of zero pay', async () => {
  await renderPayroll(buildPayrollSummary({ figures: { payPence: null, unpricedMinutes: 1907 } }));

  expect(await screen.findByText('Rate missing')).toBeVisible();
  expect(screen.queryByText(/£0/)).toBeNull();
});

it('does not report the period as ready when the checks fail to load', async () => {
  await renderPayroll(buildPayrollSummary(), 500);

  expect(await screen.findByText(/We couldn't check/)).toBeVisible();
  expect(screen.queryByText(/Ready to export/)).toBeNull();
});

it('warns about exporting a period that has not ended', async () => {
  await renderPayroll(buildPayrollSummary({ period: JANUARY }));

  await pressButton('Export');

  expect(await screen.findByText(/isn't over yet/)).toBeVisible();
  expect(screen.queryByText(/Ready to export/)).toBeNull();
});

it('restores the byte order mark of a shared CSV', async () => {
  apiMock.onGet('/payroll/export').reply(200, '"Name"\r\n"Staff Ł"\r\n');
  const services = await renderPayroll();

  await pressButton('Export');
  await pressButton(/^Spreadsheet/);

  await waitFor(() =>
    expect(services.exports.shareCsv).toHaveBeenCalledWith(
      'Payroll-2026-12-01-to-2026-12-31.csv',
      '\uFEFF"Name"\r\n"Staff Ł"\r\n',
    ),
  );
});

it('prints the HTML export to a PDF', async () => {
  apiMock.onGet('/payroll/export').reply(({ params }) => [200, `<p>${params.format}</p>`]);
  const services = await renderPayroll();

  await pressButton('Export');
  await pressButton(/^PDF/);

  await waitFor(() =>
    expect(services.exports.sharePdf).toHaveBeenCalledWith(
      'Payroll-2026-12-01-to-2026-12-31.pdf',
      '<p>html</p>',
    ),
  );
});

it("shows the server's reason when a lock is refused", async () => {
  apiMock
    .onPost('/payroll/locks')
    .reply(409, { code: 'period_has_open_entries', message: 'An entry is open.' });
  await renderPayroll();

  await pressButton('Lock');
  await pressButton('Lock period');

  expect(await screen.findByText('An entry is open.')).toBeVisible();
});

it('saves a typed threshold with a fortnightly pay period', async () => {
  const rules = {
    weeklyThresholdHours: null,
    dailyThresholdHours: null,
    overtimeMultiplier: 1,
    payPeriod: { type: 'monthly', startDay: 1 },
  };
  apiMock.onAny('/pay-rules').reply(200, rules);
  apiMock.onPost('/pay-rules/preview').reply(200, [DECEMBER, JANUARY]);
  await renderApp({ profile, path: '/pay-rules' });

  await fillField('After this many hours in a week', '37,5');
  await pressControl('radio', '2 weeks');
  await pressButton('Save rules');

  expect(listRequestBodies('put', '/pay-rules')).toEqual([
    {
      weeklyThresholdHours: '37,5',
      dailyThresholdHours: '',
      overtimeMultiplier: '1',
      payPeriod: { type: 'weekly', weekCount: 2, anchorDate: '2027-01-11' },
    },
  ]);
});
