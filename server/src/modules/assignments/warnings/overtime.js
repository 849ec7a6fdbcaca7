import { formatHours } from '../../../lib/formatting.js';

export const isOvertimeWarning = (warning) => warning.code === 'overtime';

export function checkOvertime({ schedule, hours, name }) {
  if (hours.overtimeMinutes === 0) return null;
  const thresholdName = schedule.organisation.weeklyThresholdHours === null ? 'contract' : 'the weekly limit';
  return {
    code: 'overtime',
    message: `Takes ${name} to ${formatHours(hours.plannedMinutes)} this week, ${formatHours(hours.overtimeMinutes)} over ${thresholdName}.`,
  };
}
