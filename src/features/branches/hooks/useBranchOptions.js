import { useProfile } from '../../session';

/** Returns the member's branches as `{ value, label }` options. */
export const useBranchOptions = () =>
  useProfile().branches.map(({ id, name }) => ({ value: id, label: name }));
