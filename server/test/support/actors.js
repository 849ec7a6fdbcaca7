import { resolveAuthSession } from '../../src/modules/auth/resolveAuthSession.js';

/** Returns the `actor` of a member from `createMember`, for calling a service directly. */
export async function getActor(server, member) {
  return (await resolveAuthSession(server.context, member.tokens.accessToken)).actor;
}
