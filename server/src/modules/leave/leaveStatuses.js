/** A request in one of these statuses counts as pending in the balance. */
export const UNDECIDED_STATUSES = ['pending', 'proposed'];

/** A request in one of these statuses reserves its dates. */
export const ACTIVE_STATUSES = [...UNDECIDED_STATUSES, 'approved'];
