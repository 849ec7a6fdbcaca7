/** Requests annual leave as `member`. `endDate` defaults to `startDate`. */
export const postLeave = (member, { startDate, endDate = startDate, ...overrides }) =>
  member.client.post('/leave', { startDate, endDate, ...overrides });

export const postDecision = (approver, request, body = { decision: 'approve' }) =>
  approver.client.post(`/leave/${request.id}/decide`, body);

/** Requests leave as `team.staff`, approves it as `team.manager`, and returns the approved request. */
export async function bookLeave(team, values) {
  const { body: request } = await postLeave(team.staff, values);
  return (await postDecision(team.manager, request)).body;
}

export async function getBalance(member, date) {
  return (await member.client.get(`/members/${member.id}/leave-balance`, { date })).body;
}
