import { httpClient } from '../../../api/httpClient';

/** @typedef {import('../../../api/schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['MyWeek']>} */
export async function fetchMyWeek() {
  const { data } = await httpClient.get('/me/week');
  return data;
}

/** @returns {Promise<Schemas['ShiftDetail']>} */
export async function fetchShiftDetail(shiftId) {
  const { data } = await httpClient.get(`/shifts/${shiftId}`);
  return data;
}
