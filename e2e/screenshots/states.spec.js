import { expect, test } from '../support/fixtures.js';
import { setOnline } from '../support/interactions.js';
import { saveScreenshot } from '../support/screenshotFixtures.js';

// No request is answered, so the id does not have to exist.
const RECORD_ID = '3f2b8c1e-5d4a-4e6f-9a7b-0c1d2e3f4a5b';

const PATHS_BY_AREA = {
  tabs: ['my-week', 'rota', 'clock', 'leave', 'actions', 'team'],
  rota: ['shifts/:id', 'patterns', 'patterns/:id', 'find-cover?shiftId=:id', 'cover-rules', 'availability'],
  swaps: ['swaps', 'swaps/:id', 'shifts/:id/swap'],
  time: ['time-entries/new', 'time-entries/:id', 'amendments/:id', 'timesheet', 'timesheets'],
  pay: ['payroll', 'payroll/:id', 'pay-rules', 'reports'],
  absence: [
    'leave/requests/:id',
    'leave/calendar',
    'leave/team',
    'leave/members/:id',
    'sickness',
    'sickness/:id',
  ],
  team: [
    'members/:id',
    'tasks',
    'tasks/:id',
    'announcements',
    'announcements/:id/receipts',
    'expenses',
    'expenses/:id',
  ],
  settings: [
    'organisation',
    'branches',
    'roles',
    'join-codes',
    'inbox',
    'notification-settings',
    'calendar-sync',
  ],
};

/** Suspends every API request except the profile's, and returns the function that makes them fail. */
async function suspendRequests(context, server) {
  let failRequests;
  const failure = new Promise((resolve) => (failRequests = resolve));
  await context.route(
    (url) => url.origin === server.url && url.pathname !== '/me',
    (route) => failure.then(() => route.abort()),
  );
  return failRequests;
}

for (const path of Object.values(PATHS_BY_AREA).flat()) {
  test(`loading, error and offline states of ${path}`, async ({ server, team, openDevice }) => {
    const name = `state-${path.replace(/\W+/g, '-')}`;
    const page = await openDevice(team.owner, 'about:blank');
    const failRequests = await suspendRequests(page.context(), server);

    await page.goto(`/${path.replace(':id', RECORD_ID)}`);
    await saveScreenshot(page, `${name}-loading`, { isLoading: true });
    failRequests();
    await expect(page.getByRole('button', { name: 'Retry' }).first()).toBeVisible();
    await saveScreenshot(page, `${name}-error`);
    await setOnline(page, false);
    await saveScreenshot(page, `${name}-offline`);
  });
}
