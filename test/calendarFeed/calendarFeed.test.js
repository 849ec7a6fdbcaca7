import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { pressButton } from '../support/interactions';
import { apiMock, renderApp } from '../support/renderApp';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

const FEED_PATH = '/calendars/token-1/rota.ics';

function renderCalendarFeed(feedPath) {
  apiMock.onGet('/calendar-feed').reply(200, { path: feedPath });
  return renderApp({ path: '/calendar-sync' });
}

it('creates a link and copies its absolute URL', async () => {
  apiMock.onPost('/calendar-feed').reply(200, { path: FEED_PATH });
  const { apiUrl } = await renderCalendarFeed(null);

  await pressButton('Create my link');
  await pressButton('Copy link');

  expect(setStringAsync).toHaveBeenCalledWith(`${apiUrl}${FEED_PATH}`);
});

it('replaces the link after confirmation', async () => {
  apiMock.onPost('/calendar-feed').reply(200, { path: '/calendars/token-2/rota.ics' });
  await renderCalendarFeed(FEED_PATH);

  await pressButton('Get a new link');
  await pressButton('Replace link');

  expect(await screen.findByText(/token-2/)).toBeVisible();
});

it('revokes the link after confirmation', async () => {
  apiMock.onDelete('/calendar-feed').reply(204);
  await renderCalendarFeed(FEED_PATH);

  await pressButton('Turn off');
  await pressButton('Turn off sync');

  expect(await screen.findByRole('button', { name: 'Create my link' })).toBeVisible();
});
