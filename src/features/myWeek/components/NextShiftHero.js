import { HeroCard } from '../../../components';
import { formatDate, formatTimeRange } from '../../../lib/dateFormats';
import { formatHoursMinutes } from '../../../lib/numberFormats';
import { joinDetails } from '../../../lib/textFormats';
import { useCurrentTime } from '../../session';
import { describeShiftStart, listUpcomingShifts } from '../lib/ownShifts';
import { HeroTexts } from './HeroTexts';

const UNLOADED_TEXTS = {
  caption: 'Time clock',
  headline: 'Clocked out',
  detail: 'You can clock in without signal',
};
const NO_SHIFT_TEXTS = { caption: 'Next shift', headline: 'Nothing yet', detail: "We'll let you know" };
const ABSENCE_TEXTS = {
  caption: 'Next shift',
  headline: "You're away",
  detail: 'Your shifts are listed below',
};

function describeOpenEntry({ status, openEntry, shift, workedMinutes, isOverdue }) {
  if (isOverdue) {
    return {
      caption: 'Time clock',
      headline: 'Still clocked in',
      detail: `Since ${formatDate(openEntry.date)}, ${openEntry.startTime}`,
    };
  }
  return {
    caption: status === 'onBreak' ? 'On a break' : 'On shift',
    headline: `${formatHoursMinutes(workedMinutes)} worked`,
    detail: joinDetails(`In at ${openEntry.startTime}`, shift && `until ${shift.endTime}`),
  };
}

function describeHero(shifts, clock, currentTime) {
  if (clock.openEntry) return describeOpenEntry(clock);
  if (!shifts) return UNLOADED_TEXTS;

  const upcomingShifts = listUpcomingShifts(shifts, clock.todayEntries, currentTime);
  const nextShift = upcomingShifts.find((shift) => !shift.isAway);
  if (!nextShift) return upcomingShifts.length > 0 ? ABSENCE_TEXTS : NO_SHIFT_TEXTS;
  return {
    caption: describeShiftStart(nextShift, currentTime),
    headline: formatTimeRange(nextShift),
    detail: joinDetails(nextShift.label, nextShift.branchName),
  };
}

/** `shifts` is undefined until My Week has loaded. `children` are the clock buttons, which never wait for it. */
export function NextShiftHero({ shifts, clock, children }) {
  const currentTime = useCurrentTime();
  return (
    <HeroCard>
      <HeroTexts {...describeHero(shifts, clock, currentTime)} />
      {children}
    </HeroCard>
  );
}
