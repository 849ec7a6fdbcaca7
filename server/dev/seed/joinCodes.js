import { createJoinCode } from '../../src/modules/joinCodes/joinCodeService.js';
import { createRole } from '../../src/modules/roles/roleService.js';

/** Seeds a join code for each branch, and a custom role. */
export async function seedJoinCodes(tx, { members, branches, roles }) {
  const { actor } = members.grace;
  const createStaffCode = (values) => createJoinCode(tx, actor, { ...values, roleId: roles.staff.id });

  await createStaffCode({ branchId: branches.highStreet.id, autoApprove: true, lifetimeDays: 30 });
  await createStaffCode({ branchId: branches.stationRoad.id, autoApprove: false, lifetimeDays: null });
  await createRole(tx, actor, { name: 'Bookkeeper', permissions: ['expense.approve', 'reports.view'] });
}
