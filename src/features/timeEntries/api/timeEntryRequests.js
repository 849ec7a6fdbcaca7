import { httpClient } from '../../../api/httpClient';

/** @typedef {import('../../../api/schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['TimeEntry']>} */
export async function fetchEntry(entryId) {
  const { data } = await httpClient.get(`/time-entries/${entryId}`);
  return data;
}

/** @returns {Promise<Schemas['TimeEntryDefaults']>} */
export async function fetchEntryDefaults(params) {
  const { data } = await httpClient.get('/time-entries/defaults', { params });
  return data;
}

/**
 * @param {Schemas['TypedTimes']} typedTimes
 * @returns {Promise<Schemas['EntryTimes']>}
 */
export async function previewEntry(typedTimes) {
  const { data } = await httpClient.post('/time-entries/preview', typedTimes);
  return data;
}

/**
 * @param {Schemas['CreateTimeEntryBody'] | (Schemas['CorrectTimeEntryBody'] & { id: string })} entry
 * @returns {Promise<Schemas['TimeEntry']>}
 */
export async function saveEntry({ id, ...body }) {
  const { data } = await (id
    ? httpClient.put(`/time-entries/${id}`, body)
    : httpClient.post('/time-entries', body));
  return data;
}

/** @returns {Promise<Schemas['TimeEntry']>} */
export async function voidEntry({ id, reason }) {
  const { data } = await httpClient.post(`/time-entries/${id}/void`, { reason });
  return data;
}

/** @returns {Promise<{ approvedCount: number }>} */
export async function approveEntries(ids) {
  const { data } = await httpClient.post('/time-entries/approve', { ids });
  return data;
}

/** @returns {Promise<Schemas['Attendance'][]>} */
export async function fetchAttendance(branchId) {
  const { data } = await httpClient.get('/time/today', { params: { branchId } });
  return data;
}
