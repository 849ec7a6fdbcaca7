import { formatDate, formatTimeRange } from '../../lib/formatting.js';

const formatShift = (shift, branch) =>
  `${formatDate(shift.date)}, ${formatTimeRange(shift)} at ${branch.name}`;

export const buildAssignedMessage = (shift, branch, membershipId) => ({
  membershipId,
  kind: 'rota',
  title: 'You have a new shift',
  body: `${formatShift(shift, branch)}.`,
  path: `/shifts/${shift.id}`,
});

export const buildOfferMessage = (shift, branch, membershipId) => ({
  membershipId,
  kind: 'swap',
  title: 'Can you cover a shift?',
  body: `${formatShift(shift, branch)}. The first to claim it gets it.`,
  path: '/swaps',
});

export const buildReleasedMessage = (shift, branch) => ({
  membershipId: shift.membershipId,
  kind: 'rota',
  title: 'Your rota has changed',
  body: `You no longer work ${formatShift(shift, branch)}.`,
  path: '/my-week',
});
