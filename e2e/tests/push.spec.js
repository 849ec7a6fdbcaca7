import { createDraftShift } from '../../server/test/factories/shifts.js';
import { expect, test } from '../support/fixtures.js';
import { getControl, getText, pressButton } from '../support/interactions.js';
import { waitForPushRegistration } from '../support/pushDelivery.js';

test(
  'pushes a published rota to the staff device and shows it in My Week',
  { tag: '@acceptance-5' },
  async ({ server, team, openDevice }) => {
    await createDraftShift(team);
    await createDraftShift(team, { date: '2027-01-15', startTime: '12:00', endTime: '20:00' });
    const staffPage = await openDevice(team.staff);
    await expect(getText(staffPage, 'No shifts this week')).toBeVisible();
    await waitForPushRegistration(server, team.staff);
    const managerPage = await openDevice(team.manager);

    await pressButton(managerPage, 'Publish');
    await pressButton(managerPage, 'Publish rota');

    await expect(staffPage.getByText('Push: Your rota for 11 – 17 Jan is ready')).toBeVisible();
    await expect(getControl(staffPage, 'button', /^WED 13 09:00 – 17:00/)).toBeVisible();
    await expect(getControl(staffPage, 'button', /^FRI 15 12:00 – 20:00/)).toBeVisible();
    await expect(getControl(staffPage, 'button', 'Inbox, 1 unread')).toBeVisible();
    expect(server.context.pushSender.sentMessages).toHaveLength(1);
  },
);

test('opens the published week when its push is tapped', async ({ server, team, openDevice }) => {
  const shift = await createDraftShift(team, { date: '2027-01-20' });
  const page = await openDevice(team.staff, '/expenses');
  await waitForPushRegistration(server, team.staff);
  await team.manager.client.post(`/rotas/${shift.rotaWeekId}/publish`);

  await pressButton(page, 'Open');

  await expect(getControl(page, 'heading', 'Rota')).toBeVisible();
  await expect(getText(page, /^18 – 24 Jan/)).toBeVisible();
});
