import { httpClient } from '../../../api/httpClient';
import { postWithIdempotencyKey } from '../../../api/idempotentRequests';

/** @typedef {import('../../../api/schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['LeaveBalance']>} */
export async function fetchLeaveBalance({ membershipId, date }) {
  const { data } = await httpClient.get(`/members/${membershipId}/leave-balance`, { params: { date } });
  return data;
}

/** @returns {Promise<Schemas['TeamLeaveBalances']>} */
export async function fetchTeamBalances({ branchId, date }) {
  const { data } = await httpClient.get('/leave-balances', { params: { branchId, date } });
  return data;
}

/** @param {Schemas['LeaveAdjustmentBody'] & { membershipId: string }} adjustment */
export async function adjustAllowance({ membershipId, ...body }) {
  const { data } = await postWithIdempotencyKey(`/members/${membershipId}/leave-adjustments`, body);
  return data;
}

/** @returns {Promise<{ items: Schemas['LeaveRequest'][], nextCursor: string | null }>} */
export async function fetchLeaveRequests({ membershipId, date, cursor }) {
  const { data } = await httpClient.get(`/members/${membershipId}/leave`, { params: { date, cursor } });
  return data;
}

/** @returns {Promise<Schemas['LeaveDetail']>} */
export async function fetchLeaveRequest(requestId) {
  const { data } = await httpClient.get(`/leave/${requestId}`);
  return data;
}

/**
 * @param {Schemas['LeavePreviewBody']} body
 * @returns {Promise<Schemas['LeavePreview']>}
 */
export async function fetchLeavePreview(body) {
  const { data } = await httpClient.post('/leave/preview', body);
  return data;
}

/** @param {Schemas['LeaveBody'] & { membershipId?: string }} leave With `membershipId` it is recorded as approved. */
export async function createLeave({ membershipId, ...body }) {
  const { data } = await httpClient.post(membershipId ? `/members/${membershipId}/leave` : '/leave', body);
  return data;
}

/**
 * @param {{ id: string, action: 'decide' | 'accept' | 'reject' | 'cancel' | 'shorten', body?: object }} change
 * @returns {Promise<Schemas['LeaveRequest']>}
 */
export async function changeLeave({ id, action, body }) {
  const { data } = await httpClient.post(`/leave/${id}/${action}`, body);
  return data;
}
