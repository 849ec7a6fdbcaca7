/** Posts an announcement to `team.branch`. */
export async function createAnnouncement(team, { author = team.manager, ...overrides } = {}) {
  const response = await author.client.post('/announcements', {
    branchId: team.branch.id,
    body: 'The stocktake is on Friday.',
    ...overrides,
  });
  return response.body;
}
