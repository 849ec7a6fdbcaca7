import { httpClient } from '../../../api/httpClient';

/** @typedef {import('../../../api/schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['SwapOverview']>} */
export async function fetchSwapOverview() {
  const { data } = await httpClient.get('/swap-overview');
  return data;
}

/** @returns {Promise<{ items: Schemas['Swap'][], nextCursor: string | null }>} */
export async function fetchSwaps(cursor) {
  const { data } = await httpClient.get('/swaps', { params: { cursor } });
  return data;
}

/** @returns {Promise<Schemas['SwapDetail']>} */
export async function fetchSwap(swapId) {
  const { data } = await httpClient.get(`/swaps/${swapId}`);
  return data;
}

/** @returns {Promise<Schemas['ShiftSwapState']>} */
export async function fetchShiftSwapState(shiftId) {
  const { data } = await httpClient.get(`/shifts/${shiftId}/swap-state`);
  return data;
}

/** @returns {Promise<Schemas['SwapOptions']>} */
export async function fetchSwapOptions(shiftId) {
  const { data } = await httpClient.get(`/shifts/${shiftId}/swap-options`);
  return data;
}

/**
 * @param {Schemas['SwapBody']} terms
 * @returns {Promise<Schemas['SwapPreview']>}
 */
export async function previewSwap(terms) {
  const { data } = await httpClient.post('/swaps/preview', terms);
  return data;
}

/**
 * @param {Schemas['SwapBody']} terms
 * @returns {Promise<Schemas['SwapDetail']>}
 */
export async function requestSwap(terms) {
  const { data } = await httpClient.post('/swaps', terms);
  return data;
}

/**
 * @param {'accept' | 'approve' | 'decline' | 'cancel'} action
 * @returns {Promise<Schemas['SwapDetail']>}
 */
export async function sendSwapAction(swapId, action) {
  const { data } = await httpClient.post(`/swaps/${swapId}/${action}`);
  return data;
}
