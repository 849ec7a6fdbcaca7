import { screen } from '@testing-library/react-native';
import { buildNotification } from '../factories/notifications';
import { createFakePushService } from '../fakes/pushService';
import { pressButton, pressControl, setOnline } from '../support/interactions';
import { apiMock, listRequestBodies, renderApp } from '../support/renderApp';

function renderInbox(overrides) {
  apiMock.onGet('/notifications').reply(200, { items: [buildNotification(overrides)], nextCursor: null });
  apiMock.onGet('/notifications/unread-count').reply(200, { unreadCount: 1 });
  return renderApp({ path: '/inbox' });
}

describe('inbox', () => {
  it('marks a notification as read and opens its item', async () => {
    await renderInbox();

    await pressButton(/^Maya approved.*unread.*Yesterday, 17:40$/);

    expect(await screen.findByRole('heading', { name: 'Expenses' })).toBeVisible();
    expect(listRequestBodies('post', '/notifications/notification-1/read')).toHaveLength(1);
  });

  it("shows an error when the member's role lacks the item's route", async () => {
    await renderInbox({ path: '/branches' });

    await pressButton(/^Maya approved/);

    expect(await screen.findByText("You don't have access to that any more.")).toBeOnTheScreen();
  });

  it('marks all as read before the response arrives', async () => {
    apiMock.onPost('/notifications/read-all').reply(() => new Promise(() => {}));
    await renderInbox();

    await pressButton('Mark all read');

    expect(await screen.findByRole('button', { name: /^Maya approved your £18.40 expense\./ })).toBeVisible();
    expect(screen.queryByText('1 unread')).toBeNull();
  });
});

describe('notification settings', () => {
  const path = '/notification-settings';

  beforeEach(() => {
    apiMock.onGet('/notification-preferences').reply(200, { mutedKinds: ['team'], reminderMinutes: 60 });
    apiMock.onPut('/notification-preferences').reply(200);
  });

  it('saves a muted kind and a disabled reminder', async () => {
    await renderApp({ path });

    await pressControl('switch', /^Tasks/);
    await screen.findByRole('switch', { name: /^Tasks/, checked: false });
    await pressButton(/^Shift reminder/);
    await pressControl('radio', 'No reminder');

    expect(listRequestBodies('put', '/notification-preferences').at(-1)).toEqual({
      mutedKinds: ['team', 'task'],
      reminderMinutes: null,
    });
  });

  it('restores a switch when the save fails', async () => {
    await renderApp({ path });
    await screen.findByText('Alert me about');
    await setOnline(false);

    await pressControl('switch', /^Tasks/);

    expect(await screen.findByText("You're offline")).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: /^Tasks/ })).toBeChecked();
  });

  it('links to the system settings when notifications are not allowed', async () => {
    const push = createFakePushService();
    push.hasPermission.mockResolvedValue(false);
    const services = await renderApp({ path, services: { push } });

    await pressButton('Settings');

    expect(services.openSettings).toHaveBeenCalled();
  });
});
