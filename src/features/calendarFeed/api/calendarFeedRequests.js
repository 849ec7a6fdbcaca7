import { httpClient } from '../../../api/httpClient';

/** @typedef {import('../../../api/schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['CalendarFeed']>} */
export async function fetchCalendarFeed() {
  const { data } = await httpClient.get('/calendar-feed');
  return data;
}

/** @returns {Promise<Schemas['CalendarFeed']>} */
export async function issueCalendarFeed() {
  const { data } = await httpClient.post('/calendar-feed');
  return data;
}

export async function revokeCalendarFeed() {
  await httpClient.delete('/calendar-feed');
}

export const buildFeedUrl = (path) => httpClient.getUri({ url: path });
