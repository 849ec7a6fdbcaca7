/** The request body of a task for `team.staff`, due on Wednesday 13 January 2027 at 17:00. */
export function buildTaskBody(team, overrides) {
  return {
    title: 'Date-check the shelves',
    branchId: team.branch.id,
    ownerId: team.staff.id,
    deadlineDate: '2027-01-13',
    deadlineTime: '17:00',
    checklist: [{ text: 'Top shelf' }, { text: 'Bottom shelf' }],
    ...overrides,
  };
}

export async function createTask(team, { author = team.owner, ...overrides } = {}) {
  const response = await author.client.post('/tasks', buildTaskBody(team, overrides));
  return response.body;
}
