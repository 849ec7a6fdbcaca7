/** Converts a `Gap` or a `CoverSearch` to the `CoverTarget` that identifies it in a request. */
export const toCoverTarget = ({ shiftId, shift }) => (shiftId ? { shiftId } : { newShift: shift });
