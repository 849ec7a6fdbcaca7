export const getAuthSessionRoom = (authSessionId) => `auth-session:${authSessionId}`;
export const getMembershipRoom = (membershipId) => `membership:${membershipId}`;
export const getOrganisationRoom = (orgId) => `organisation:${orgId}`;
export const getManagersRoom = (orgId) => `managers:${orgId}`;

/** Lists the rooms of a socket. Only an active member joins the organisation's rooms. */
export function listRooms({ authSession, actor }) {
  const rooms = [getAuthSessionRoom(authSession.id)];
  if (authSession.membershipId) rooms.push(getMembershipRoom(authSession.membershipId));
  if (actor) rooms.push(getOrganisationRoom(actor.orgId));
  if (actor?.permissions.length > 0) rooms.push(getManagersRoom(actor.orgId));
  return rooms;
}
