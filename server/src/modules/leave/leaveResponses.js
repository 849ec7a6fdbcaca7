import { getAllowedActions } from './leaveRules.js';

/** Converts a row to `leaveRequestSchema`. */
export function describeLeaveRequest(context, actor, member, request) {
  const { orgId, deciderId, createdAt, ...fields } = request;
  return {
    ...fields,
    memberName: member.name,
    ...getAllowedActions(actor, member, request, context.getCurrentTime()),
  };
}
