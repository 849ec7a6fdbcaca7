import { ICalCalendar } from 'ical-generator';
import { addDays } from '../../lib/dates.js';
import { toInstant } from '../../lib/timeZones.js';

const REFRESH_INTERVAL_SECONDS = 3600;
const LEAVE_TITLES = { annual: 'Annual leave', unpaid: 'Unpaid leave', other: 'Leave' };

function buildShiftEvent({ id, start, end, label, branchName, breakMin, note }, organisation) {
  return {
    id,
    start,
    end,
    summary: `${label || 'Shift'} at ${branchName}`,
    location: `${organisation.name}, ${branchName}`,
    description: [breakMin > 0 && `${breakMin} min break`, note].filter(Boolean).join('\n') || null,
  };
}

// The end of an event is exclusive. The note is omitted because a third-party calendar stores the feed.
function buildLeaveEvent({ id, type, startDate, endDate, halfStart, halfEnd }, { timezone }) {
  const event = { id, summary: LEAVE_TITLES[type] };
  const returnDate = addDays(endDate, 1);
  if (!halfStart && !halfEnd)
    return { ...event, allDay: true, start: new Date(startDate), end: new Date(returnDate) };
  return {
    ...event,
    start: toInstant(startDate, halfStart ? '12:00' : '00:00', timezone),
    end: halfEnd ? toInstant(endDate, '12:00', timezone) : toInstant(returnDate, '00:00', timezone),
  };
}

/** The calendar has no `timezone`, so instants are written in UTC whatever the zone of the process. */
export function formatCalendar({ organisation, shifts, leave, currentTime }) {
  const events = [
    ...shifts.map((shift) => buildShiftEvent(shift, organisation)),
    ...leave.map((request) => buildLeaveEvent(request, organisation)),
  ];
  return new ICalCalendar({
    prodId: { company: 'Rotaloom', product: 'Rota', language: 'EN' },
    name: `${organisation.name} rota`,
    ttl: REFRESH_INTERVAL_SECONDS,
    events: events.map((event) => ({ ...event, stamp: currentTime })),
  }).toString();
}
