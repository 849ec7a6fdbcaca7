// A `change` event carries only topics: the kinds of data that the app refetches.
// Inside a transaction, each function takes effect after the commit.
import { runAfterCommit } from '../../db/transaction.js';
import { getAuthSessionRoom, getManagersRoom, getMembershipRoom, getOrganisationRoom } from './rooms.js';

function emitChange(context, rooms, topics) {
  // Socket.IO treats an empty room list as every socket.
  if (rooms.length === 0) return;
  runAfterCommit(context, () => context.socketServer.to(rooms).emit('change', { topics }));
}

function disconnectRooms(context, rooms) {
  if (rooms.length === 0) return;
  runAfterCommit(context, () => context.socketServer.in(rooms).disconnectSockets());
}

export function broadcastToOrganisation(context, orgId, topics) {
  emitChange(context, [getOrganisationRoom(orgId)], topics);
}

/** Reaches the holders of any permission, and the members in `membershipIds`. */
export function broadcastToManagers(context, orgId, topics, membershipIds = []) {
  emitChange(context, [getManagersRoom(orgId), ...membershipIds.map(getMembershipRoom)], topics);
}

export function broadcastToMembers(context, membershipIds, topics) {
  emitChange(context, membershipIds.map(getMembershipRoom), topics);
}

/** Call after a change of status, role or branches. The app refetches its profile and reconnects. */
export function disconnectMembers(context, membershipIds) {
  disconnectRooms(context, membershipIds.map(getMembershipRoom));
}

export function disconnectAuthSessions(context, authSessionIds) {
  disconnectRooms(context, authSessionIds.map(getAuthSessionRoom));
}
