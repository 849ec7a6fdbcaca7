export const EMPTY_RANGE = { startDate: null, endDate: null, halfStart: false, halfEnd: false };

/** Returns the dates and days to show: the proposed ones while a proposal is unanswered. */
export function getDisplayedRange(request) {
  if (request.status !== 'proposed') return request;
  return {
    startDate: request.proposedStart,
    endDate: request.proposedEnd,
    halfStart: request.proposedHalfStart,
    halfEnd: request.proposedHalfEnd,
    days: request.proposedDays,
  };
}
