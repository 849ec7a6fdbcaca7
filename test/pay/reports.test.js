import { screen } from '@testing-library/react-native';
import { buildHoursReport } from '../factories/pay';
import { buildProfile } from '../factories/profiles';
import { pickDateTime, pressButton, pressControl } from '../support/interactions';
import { apiMock, renderApp } from '../support/renderApp';

function renderReports(report = buildHoursReport()) {
  apiMock.onGet('/reports/hours').reply(200, report);
  return renderApp({ profile: buildProfile({ permissions: ['reports.view'] }), path: '/reports' });
}

it('gives the chart of the selected metric a text alternative', async () => {
  await renderReports();

  await pressControl('tab', 'Cost');

  expect(await screen.findByLabelText('Cost chart: week of 4 Jan, £413.18')).toBeVisible();
});

it('omits the sickness series when the server hides it', async () => {
  await renderReports(buildHoursReport({ sickDays: null }));

  await pressControl('tab', 'Absence');

  expect(await screen.findByText('Annual leave')).toBeVisible();
  expect(screen.queryByText(/sick/i)).toBeNull();
});

it("shows the server's field error for a custom range", async () => {
  await renderReports();
  await pressButton('Last 5 weeks, change');
  await pressControl('radio', 'Choose dates');
  apiMock.onGet('/reports/hours').reply(400, {
    code: 'validation_failed',
    message: 'Refused.',
    fieldErrors: { toDate: 'Choose 400 days or fewer.' },
  });

  await pickDateTime('First day', '2024-01-01');
  await pressButton('Show report');

  expect(await screen.findByText('Choose 400 days or fewer.')).toBeVisible();
});
