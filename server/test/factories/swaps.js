import { eq } from 'drizzle-orm';
import { branches } from '../../src/db/schema/organisations.js';
import { createPublishedShift } from './shifts.js';
import { createMember } from './teams.js';

export function enableSwapApproval(team) {
  return team.server.db
    .update(branches)
    .set({ swapNeedsApproval: true })
    .where(eq(branches.id, team.branch.id));
}

/** Creates a Wednesday shift for `team.staff`, a Thursday shift for a new `colleague`, and the `terms` that exchange them. */
export async function createExchangeShifts(team, colleagueOverrides) {
  const colleague = await createMember(team, colleagueOverrides);
  const fromShift = await createPublishedShift(team, { breakMin: 30 });
  const toShift = await createPublishedShift(team, {
    membershipId: colleague.id,
    date: '2027-01-14',
    breakMin: 30,
  });
  return {
    colleague,
    fromShift,
    toShift,
    terms: { fromShiftId: fromShift.id, toShiftId: toShift.id, toMembershipId: colleague.id },
  };
}

export async function createSwapOffer(team, colleagueOverrides) {
  const exchange = await createExchangeShifts(team, colleagueOverrides);
  const { body: swap } = await team.staff.client.post('/swaps', exchange.terms);
  return { ...exchange, swap };
}

export async function createSwapAwaitingManager(team, colleagueOverrides) {
  await enableSwapApproval(team);
  const offer = await createSwapOffer(team, colleagueOverrides);
  await offer.colleague.client.post(`/swaps/${offer.swap.id}/accept`);
  return offer;
}
