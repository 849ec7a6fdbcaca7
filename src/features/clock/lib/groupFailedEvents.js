import { getEventTime } from './projectEntries';

function listBreaks(taps) {
  return taps.flatMap((tap, index) =>
    tap.type === 'breakStart' ? [{ startTime: tap.time, endTime: taps[index + 1]?.time ?? null }] : [],
  );
}

/** Groups refused events by entry. `values` holds the form values derived from the events. */
export function groupFailedEvents(failedEvents, utcOffsets) {
  return [...new Set(failedEvents.map(({ entryId }) => entryId))].map((entryId) => {
    const events = failedEvents.filter((event) => event.entryId === entryId);
    const taps = events.map((event) => ({ ...event, ...getEventTime(event, utcOffsets) }));
    const clockIn = taps.find(({ type }) => type === 'clockIn');
    const clockOut = taps.find(({ type }) => type === 'clockOut');
    return {
      entryId,
      taps,
      isEntryMissing: Boolean(clockIn),
      values: {
        ...(clockIn && { branchId: clockIn.branchId, date: clockIn.date, startTime: clockIn.time }),
        ...(clockOut && { endTime: clockOut.time }),
        breaks: listBreaks(taps),
        reason: "I clocked these times on my phone, but they weren't recorded.",
      },
    };
  });
}
