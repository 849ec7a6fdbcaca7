import { createPublishedShift } from '../factories/shifts.js';
import { createExchangeShifts, createSwapAwaitingManager, createSwapOffer } from '../factories/swaps.js';
import { OWN_DATA_STATUSES, PROTECTED_RECORD_STATUSES } from '../support/expectedStatuses.js';

const ownListCase = {
  ...OWN_DATA_STATUSES,
  buildRequest: async (team) => ({
    caller: team.staff,
    privateValues: [(await createSwapOffer(team)).swap.id],
    branchValues: [(await createPublishedShift(team, { membershipId: null })).id],
  }),
};

const ownShiftCase = {
  ...PROTECTED_RECORD_STATUSES,
  async buildRequest(team) {
    const { swap, fromShift } = await createSwapOffer(team);
    return { caller: team.staff, params: { id: fromShift.id }, privateValues: [swap.id] };
  },
};

const newSwapCase = {
  ...PROTECTED_RECORD_STATUSES,
  buildRequest: async (team) => ({ caller: team.staff, body: (await createExchangeShifts(team)).terms }),
};

const defineOfferCase = (getCaller) => ({
  ...PROTECTED_RECORD_STATUSES,
  async buildRequest(team) {
    const { swap, colleague } = await createSwapOffer(team);
    return { caller: getCaller({ requester: team.staff, colleague }), params: { id: swap.id } };
  },
});

const approverCase = {
  ...PROTECTED_RECORD_STATUSES,
  permissions: ['rota.edit'],
  buildRequest: async (team) => ({ params: { id: (await createSwapAwaitingManager(team)).swap.id } }),
};

export default {
  listSwaps: ownListCase,
  getSwapOverview: ownListCase,
  getShiftSwapState: { ...ownShiftCase, withoutPermission: 200 },
  getSwapOptions: ownShiftCase,
  previewSwap: newSwapCase,
  requestSwap: newSwapCase,
  acceptSwap: defineOfferCase(({ colleague }) => colleague),
  cancelSwap: defineOfferCase(({ requester }) => requester),
  getSwap: approverCase,
  approveSwap: approverCase,
  declineSwap: approverCase,
};
