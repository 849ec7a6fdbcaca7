import { leaveAdjustments, leaveCharges, leaveRequests } from '../../src/db/schema/leave.js';
import { addDays } from '../../src/lib/dates.js';
import { toInstant } from '../../src/lib/timeZones.js';
import { loadContractVersions } from '../../src/modules/contracts/contractLookup.js';
import { calculateCharges, sumCharges } from '../../src/modules/leave/leaveDays.js';
import { getCurrentRange } from '../../src/modules/leave/leaveRules.js';

// Columns: member, weeks from this one, first and last ISO weekday, other values.
// No approved leave falls on a seeded shift.
const REQUESTS = [
  ['priya', -22, 1, 4],
  ['priya', -14, 4, 5, { halfStart: true }],
  ['priya', -7, 5, 5, { status: 'declined', reason: 'Stocktake that day' }],
  [
    'priya',
    5,
    4,
    5,
    { status: 'proposed', reason: "I can't get a locum that week. Would the next one work?" },
  ],
  ['amara', -26, 1, 5],
  ['amara', -12, 1, 3],
  [
    'amara',
    5,
    1,
    5,
    { status: 'pending', note: "Visiting my sister in Accra. I'd like to book flights soon." },
  ],
  ['leah', -24, 1, 5],
  ['leah', -3, 4, 4],
  ['leah', 0, 4, 5],
  ['tom', -18, 1, 5],
  ['tom', 3, 1, 2],
  ['marcus', -16, 3, 6],
  ['marcus', -11, 6, 6, { type: 'unpaid', note: 'Moving house' }],
  ['daniel', -21, 3, 7],
  ['grace', -19, 1, 3],
  ['sam', -25, 1, 6],
  ['hana', -15, 1, 5],
  ['hana', 2, 3, 5],
  ['lukasz', -13, 6, 6],
  ['lukasz', 4, 6, 6],
];

function buildRequest(demo, [memberKey, weekOffset, firstWeekday, lastWeekday, values = {}]) {
  const { id: orgId, timezone } = demo.organisation;
  const startDate = addDays(demo.weekStart, weekOffset * 7 + firstWeekday - 1);
  const endDate = addDays(startDate, lastWeekday - firstWeekday);
  const requestDate = weekOffset > 0 ? addDays(demo.today, -2) : addDays(startDate, -21);
  return {
    id: crypto.randomUUID(),
    orgId,
    membershipId: demo.members[memberKey].id,
    type: 'annual',
    status: 'approved',
    startDate,
    endDate,
    deciderId: values.status === 'pending' ? null : demo.members.grace.id,
    createdAt: toInstant(requestDate, '18:30', timezone),
    ...(values.status === 'proposed' && {
      proposedStart: addDays(startDate, 7),
      proposedEnd: addDays(endDate, 7),
    }),
    ...values,
  };
}

export async function seedLeave(tx, demo) {
  const requests = REQUESTS.map((row) => buildRequest(demo, row));
  const versionsByMember = await loadContractVersions(
    tx,
    requests.map(({ membershipId }) => membershipId),
  );
  const listCharges = (request, range = getCurrentRange(request)) =>
    calculateCharges(range, versionsByMember.get(request.membershipId), demo.organisation.holidayRegion)
      .filter(({ chargedDays }) => chargedDays > 0)
      .map((charge) => ({ ...charge, leaveRequestId: request.id }));

  await tx.db.insert(leaveRequests).values(
    requests.map((request) => ({
      ...request,
      days: sumCharges(listCharges(request, request)),
      proposedDays: request.status === 'proposed' ? sumCharges(listCharges(request)) : null,
    })),
  );
  await tx.db.insert(leaveCharges).values(requests.flatMap((request) => listCharges(request)));
  await tx.db.insert(leaveAdjustments).values({
    orgId: demo.organisation.id,
    membershipId: demo.members.tom.id,
    date: demo.today,
    days: 2,
    reason: 'Carry-over',
    authorId: demo.members.daniel.id,
    createdAt: tx.getCurrentTime(),
  });
}
