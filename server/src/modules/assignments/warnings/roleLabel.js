import { canWorkLabel } from '../roleLabels.js';

export const isRoleWarning = (warning) => warning.code === 'role_label';

export function checkRoleLabel({ schedule, shift, name }) {
  if (canWorkLabel(schedule.member.roleLabels, shift.label)) return null;
  return { code: 'role_label', message: `${shift.label} isn't one of the roles listed for ${name}.` };
}
