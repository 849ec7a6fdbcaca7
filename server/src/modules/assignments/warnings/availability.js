import { formatDate, formatTimeRange } from '../../../lib/formatting.js';
import { findOverlappingWindow } from '../../availability/unavailableWindows.js';

export function checkAvailability({ schedule, shift, name }) {
  const window = findOverlappingWindow(schedule.unavailablePeriods, shift);
  if (!window) return null;
  const timeText = window.isAllDay ? 'all day' : formatTimeRange(window);
  return {
    code: 'unavailable',
    message: `Falls when ${name} can't work: ${formatDate(window.date)}, ${timeText}.`,
  };
}
