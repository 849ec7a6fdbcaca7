import { StyleSheet, View } from 'react-native';
import { AppText, HeroCard } from '../../../components';
import { formatTimeRange } from '../../../lib/dateFormats';
import { formatHoursMinutes } from '../../../lib/numberFormats';
import { joinDetails } from '../../../lib/textFormats';
import { useCurrentTime } from '../../session';
import { describeShiftStart, findNextShift } from '../lib/ownShifts';

function describeOpenEntry(clockStatus, nextShift, currentTime) {
  const isShiftRunning = nextShift && nextShift.date <= currentTime.date;
  return {
    caption: clockStatus.status === 'onBreak' ? 'On a break' : 'On shift',
    headline: `${formatHoursMinutes(clockStatus.workedMinutes)} worked`,
    detail: joinDetails(`In at ${clockStatus.clockInTime}`, isShiftRunning && `until ${nextShift.endTime}`),
  };
}

function describeHero(shifts, clockStatus, currentTime) {
  const nextShift = shifts && findNextShift(shifts, currentTime);
  if (clockStatus.status !== 'out') return describeOpenEntry(clockStatus, nextShift, currentTime);
  if (!shifts)
    return { caption: 'Time clock', headline: 'Clocked out', detail: 'You can clock in without signal' };
  if (!nextShift) return { caption: 'Next shift', headline: 'Nothing yet', detail: "We'll let you know" };
  return {
    caption: describeShiftStart(nextShift, currentTime),
    headline: formatTimeRange(nextShift),
    detail: joinDetails(nextShift.label, nextShift.branchName),
  };
}

/** `shifts` is undefined until My Week has loaded. `children` are the clock buttons, which never wait for it. */
export function NextShiftHero({ shifts, clockStatus, children }) {
  const { caption, headline, detail } = describeHero(shifts, clockStatus, useCurrentTime());

  return (
    <HeroCard>
      <View accessible style={styles.texts}>
        <AppText variant="captionStrong" color="onHero">
          {caption}
        </AppText>
        <AppText variant="display" color="onHero" maxFontSizeMultiplier={1.3}>
          {headline}
        </AppText>
        <AppText color="onHero" numberOfLines={2} style={styles.detail}>
          {detail}
        </AppText>
      </View>
      {children}
    </HeroCard>
  );
}

const styles = StyleSheet.create({ texts: { gap: 2 }, detail: { maxWidth: '80%' } });
