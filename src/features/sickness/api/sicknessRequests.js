import { httpClient } from '../../../api/httpClient';

/**
 * @typedef {import('../../../api/schema').components['schemas']} Schemas
 * @typedef {Promise<Schemas['SicknessDetail']>} EpisodePromise
 */

/** @returns {Promise<{ items: Schemas['SicknessEpisode'][], nextCursor: string | null }>} The team's without `membershipId`. */
export async function fetchEpisodes({ membershipId, branchId, cursor }) {
  const path = membershipId ? `/members/${membershipId}/sickness` : '/sickness';
  const { data } = await httpClient.get(path, { params: { branchId, cursor } });
  return data;
}

/** @returns {EpisodePromise} */
async function sendEpisodeRequest(method, url, body) {
  const { data } = await httpClient.request({ method, url, data: body });
  return data;
}

export const fetchEpisode = (id) => sendEpisodeRequest('get', `/sickness/${id}`);

/** @param {Schemas['SicknessReportBody'] & { membershipId: string }} report */
export const reportSickness = ({ membershipId, ...body }) =>
  sendEpisodeRequest('post', `/members/${membershipId}/sickness`, body);

/** @param {Schemas['SicknessDatesBody'] & { id: string }} dates */
export const saveEpisodeDates = ({ id, ...body }) => sendEpisodeRequest('put', `/sickness/${id}/dates`, body);

export const saveEpisodeNotes = ({ id, notes }) =>
  sendEpisodeRequest('put', `/sickness/${id}/notes`, { notes });

export const closeEpisode = ({ id, returnDate }) =>
  sendEpisodeRequest('post', `/sickness/${id}/close`, { returnDate });

export const restoreEpisodeLeave = (id) => sendEpisodeRequest('post', `/sickness/${id}/restore-leave`);

export const addFitNote = ({ id, fileId }) =>
  sendEpisodeRequest('post', `/sickness/${id}/fit-notes`, { fileId });

export const deleteFitNote = ({ id, fileId }) =>
  sendEpisodeRequest('delete', `/sickness/${id}/fit-notes/${fileId}`);

export async function deleteEpisode(id) {
  await httpClient.delete(`/sickness/${id}`);
}
