import { fireEvent, screen } from '@testing-library/react-native';
import { buildManagerProfile } from '../factories/profiles';
import { advanceTime, fillField, pressButton, pressControl, setOnline } from '../support/interactions';
import { apiMock, listRequestBodies, renderApp } from '../support/renderApp';

function buildAnnouncement(overrides) {
  return {
    id: 'announcement-1',
    body: 'The stocktake is on Friday.',
    authorName: 'Maya Patel',
    branchName: 'High Street',
    createdAt: '2027-01-11T16:40:00.000Z',
    date: '2027-01-11',
    time: '16:40',
    isUnread: true,
    receiptCounts: null,
    canDelete: false,
    ...overrides,
  };
}

function renderFeed(items, profile) {
  apiMock
    .onGet('/announcements')
    .reply(200, { items, nextCursor: null })
    .onPost('/announcements/read')
    .reply(204);
  return renderApp({ profile, path: '/announcements' });
}

async function reportViewable(item) {
  fireEvent(await screen.findByText(item.body), 'viewableItemsChanged', { viewableItems: [{ item }] });
  await advanceTime(100);
}

it('marks only the viewable announcements as read', async () => {
  const items = [buildAnnouncement(), buildAnnouncement({ id: 'announcement-2', body: 'We close early.' })];
  await renderFeed(items);

  await reportViewable(items[0]);

  expect(listRequestBodies('post', '/announcements/read')).toEqual([{ ids: ['announcement-1'] }]);
});

it('sends the receipt of an announcement viewed offline after reconnecting', async () => {
  await renderFeed([buildAnnouncement()]);
  await screen.findByText('New');
  await setOnline(false);
  await reportViewable(buildAnnouncement());

  await setOnline(true);
  await advanceTime(100);

  expect(listRequestBodies('post', '/announcements/read')).toHaveLength(1);
});

it('shows the empty state without a create button to a member without rota.edit', async () => {
  await renderFeed([]);

  expect(await screen.findByText('No announcements yet')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'New announcement' })).toBeNull();
});

it('posts to everyone with a null branchId', async () => {
  apiMock.onPost('/announcements').reply(201, buildAnnouncement({ branchName: null }));
  await renderFeed([], buildManagerProfile());
  await pressButton('New announcement');
  await pressControl('radio', 'Everyone');
  await fillField('Message', 'We close early.');

  await pressButton('Post');

  expect(listRequestBodies('post', '/announcements')).toEqual([{ branchId: null, body: 'We close early.' }]);
});

it('lists the members who have not read an announcement first', async () => {
  apiMock.onGet('/announcements/announcement-1/receipts').reply(200, [
    {
      membershipId: 'member-2',
      name: 'Amara Osei',
      readAt: '2027-01-12T08:00:00.000Z',
      date: '2027-01-12',
      time: '08:00',
    },
    { membershipId: 'member-3', name: 'Tom Hale', readAt: null, date: null, time: null },
  ]);
  await renderFeed(
    [buildAnnouncement({ receiptCounts: { readCount: 1, recipientCount: 2 } })],
    buildManagerProfile(),
  );

  await pressButton('Read by 1 of 2');

  const [firstName] = await screen.findAllByText(/^(Amara Osei|Tom Hale)$/);
  expect(firstName).toHaveTextContent('Tom Hale');
});
