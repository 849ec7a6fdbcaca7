// Common expected statuses of an `OperationCase`.

/** The request names a record that the three unauthorised callers cannot use. */
export const PROTECTED_RECORD_STATUSES = { otherOrganisation: 404, otherBranch: 403, withoutPermission: 403 };

/** An `org.admin` operation that acts on the caller's own organisation. */
export const OWN_ORGANISATION_STATUSES = { otherOrganisation: 200, otherBranch: 403, withoutPermission: 403 };

/** A manager's list, filtered to the caller's branches. */
export const MANAGER_LIST_STATUSES = { otherOrganisation: 200, otherBranch: 200, withoutPermission: 403 };

/** An operation that every member can call for their own data. */
export const OWN_DATA_STATUSES = { otherOrganisation: 200, otherBranch: 200, withoutPermission: 200 };
