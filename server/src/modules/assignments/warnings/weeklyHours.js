import { formatHours } from '../../../lib/formatting.js';

export function checkWeeklyHours({ hours, limits, name }) {
  if (hours.plannedMinutes <= limits.maxWeeklyMinutes) return null;
  return {
    code: 'weekly_hours',
    message: `Takes ${name} past the limit of ${formatHours(limits.maxWeeklyMinutes)} a week${limits.qualifier}.`,
  };
}
