import { httpClient } from '../../../api/httpClient';
import { postWithIdempotencyKey } from '../../../api/idempotentRequests';

/** @typedef {import('../../../api/schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['AnnouncementPage']>} */
export async function fetchAnnouncementPage(cursor) {
  const { data } = await httpClient.get('/announcements', { params: { cursor } });
  return data;
}

/**
 * @param {Schemas['AnnouncementBody']} body
 * @returns {Promise<Schemas['Announcement']>}
 */
export async function postAnnouncement(body) {
  const { data } = await postWithIdempotencyKey('/announcements', body);
  return data;
}

export async function markAnnouncementsRead(ids) {
  await httpClient.post('/announcements/read', { ids });
}

/** @returns {Promise<Schemas['ReadReceipt'][]>} */
export async function fetchReadReceipts(announcementId) {
  const { data } = await httpClient.get(`/announcements/${announcementId}/receipts`);
  return data;
}

export async function deleteAnnouncement(announcementId) {
  await httpClient.delete(`/announcements/${announcementId}`);
}
