import { act, screen, waitFor } from '@testing-library/react-native';
import { buildNotification } from '../factories/notifications';
import { buildProfile } from '../factories/profiles';
import { createFakePushService } from '../fakes/pushService';
import { getFakeSocket } from '../fakes/socket';
import { advanceTime, pressButton, setOnline } from '../support/interactions';
import { apiMock, listRequestBodies, renderApp } from '../support/renderApp';

const deviceBody = { pushToken: 'push-token-1', platform: 'ios' };
const reminder = { remindAt: '2027-01-13T08:00:00.000Z', title: 'Title', body: 'Body', path: '/shifts/1' };

const emitChange = (topic) => act(async () => getFakeSocket().emit('change', { topics: [topic] }));

async function signOutUser() {
  await pressButton('Sign out');
  await pressButton('Sign out');
}

describe('device registration', () => {
  it('retries at the next launch after a failure', async () => {
    const push = createFakePushService();
    push.register.mockRejectedValueOnce(new Error('Firebase is not configured'));
    await renderApp({ services: { push } });
    await waitFor(() => expect(push.register).toHaveBeenCalled());
    screen.unmount();

    await renderApp({ services: { push } });

    await waitFor(() => expect(listRequestBodies('put', '/device')).toEqual([deviceBody]));
  });

  it('retries when the connection returns', async () => {
    apiMock.onPut('/device').networkError();
    await renderApp();
    await advanceTime(1000);
    await setOnline(false);
    apiMock.resetHistory();

    await setOnline(true);

    await waitFor(() => expect(listRequestBodies('put', '/device')).toEqual([deviceBody]));
  });

  it('invalidates the push token at sign-out', async () => {
    const { push } = await renderApp({ path: '/more' });

    await signOutUser();

    await waitFor(() => expect(push.unregister).toHaveBeenCalled());
  });
});

describe('push messages', () => {
  const data = { notificationId: 'notification-1' };

  it('opens the item of a tapped push', async () => {
    apiMock.onPost('/notifications/notification-1/read').reply(200, buildNotification());
    const { push } = await renderApp({ path: '/more' });

    await act(async () => push.deliverMessage({ data, isTapped: true }));

    expect(await screen.findByRole('heading', { name: 'Expenses' })).toBeVisible();
  });

  it('refetches the inbox when a push arrives', async () => {
    const { push } = await renderApp({ path: '/inbox' });
    apiMock.onGet('/notifications/unread-count').reply(200, { unreadCount: 1 });

    await act(async () => push.deliverMessage({ data, isTapped: false }));

    expect(await screen.findByText('1 unread')).toBeVisible();
  });
});

describe('shift reminders', () => {
  let services;

  const waitForReminders = (expectedReminders) =>
    waitFor(() => expect(services.reminders.replaceReminders).toHaveBeenLastCalledWith(expectedReminders));

  beforeEach(async () => {
    apiMock.onGet('/shift-reminders').reply(200, [reminder]);
    services = await renderApp({ path: '/more' });
    await waitForReminders([reminder]);
  });

  it('reschedules when the rota changes', async () => {
    const movedReminder = { ...reminder, remindAt: '2027-01-13T11:00:00.000Z' };
    apiMock.onGet('/shift-reminders').reply(200, [movedReminder]);

    await emitChange('rota');

    await waitForReminders([movedReminder]);
  });

  it('cancels them at sign-out', async () => {
    await signOutUser();

    await waitForReminders([]);
  });

  it('cancels them when the member is removed', async () => {
    apiMock
      .onGet('/me')
      .reply(200, { ...buildProfile(), membership: null, organisation: null, branches: [], memberships: [] });

    await emitChange('profile');

    await waitForReminders([]);
  });

  it('keeps them and the push token when the app unmounts', () => {
    screen.unmount();

    expect(services.reminders.replaceReminders).toHaveBeenLastCalledWith([reminder]);
    expect(services.push.unregister).not.toHaveBeenCalled();
  });
});
