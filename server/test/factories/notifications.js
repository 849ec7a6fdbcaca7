import { notifications } from '../../src/db/schema/notifications.js';
import { insertRow } from './rows.js';

/** An argument item of `notifyMembers`. */
export function buildMessage(member, overrides) {
  return {
    membershipId: member.id,
    kind: 'rota',
    title: 'Your rota is ready',
    body: 'You have 3 shifts.',
    path: '/rota',
    ...overrides,
  };
}

export function createNotification(team, member, overrides) {
  return insertRow(team.server, notifications, {
    createdAt: team.server.context.getCurrentTime(),
    ...buildMessage(member, overrides),
  });
}
