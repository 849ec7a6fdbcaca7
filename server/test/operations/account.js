import { randomUUID } from 'node:crypto';
import { USER_PASSWORD } from '../factories/users.js';

export default {
  updateAccount: {
    buildRequest: () => ({
      body: {
        name: 'Olivia Hart',
        email: `${randomUUID()}@example.com`,
        phone: '07700 900123',
        currentPassword: USER_PASSWORD,
      },
    }),
  },
  changePassword: {
    buildRequest: () => ({ body: { currentPassword: USER_PASSWORD, newPassword: randomUUID() } }),
  },
  switchMembership: { buildRequest: (team) => ({ body: { membershipId: team.owner.id } }) },
  leaveOrganisation: { buildRequest: (team) => ({ caller: team.staff }) },
  deleteAccount: {
    buildRequest: (team) => ({ caller: team.staff, body: { currentPassword: USER_PASSWORD } }),
  },
};
