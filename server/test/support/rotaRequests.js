export async function fetchRotaWeek(team, caller, weekStart = '2027-01-11') {
  const response = await caller.client.get('/rotas', { branchId: team.branch.id, weekStart });
  return response.body;
}

/** Edits the working copy of `shift`, which is a row or a response, as the team's manager. */
export const putShift = (team, shift, overrides) =>
  team.manager.client.put(`/shifts/${shift.id}`, { ...shift, ...overrides });

export const deleteShift = (team, { id, version }) =>
  team.manager.client.delete(`/shifts/${id}`, { version });
