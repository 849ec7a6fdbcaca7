import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Flag from 'lucide-react-native/icons/flag';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import { View } from 'react-native';
import { AppText, Card, StatusLabel } from '../../../components';
import { formatDate, formatTimeRange } from '../../../lib/dateFormats';
import { formatDuration, formatHoursMinutes } from '../../../lib/numberFormats';
import { joinDetails } from '../../../lib/textFormats';
import { createStyleHook, useTheme } from '../../../theme';
import { useToday } from '../../session';
import { useQueuedEvents } from '../hooks/queueHooks';
import { ClockButtons } from './ClockButtons';
import { ProgressRing } from './ProgressRing';

// The ring's scale when no shift gives one.
const DEFAULT_PLANNED_MINUTES = 8 * 60;
// Draws a dot as soon as the timer starts.
const MIN_STARTED_PROGRESS = 0.001;

function describeStatus({ status, isOverdue, hasStarted, runningBreakMinutes }) {
  if (isOverdue) return { label: 'Still clocked in', tone: 'warning' };
  if (status === 'working') return { label: 'On shift', tone: 'success' };
  if (status === 'onBreak')
    return { label: `On a break · ${formatHoursMinutes(runningBreakMinutes)}`, tone: 'info' };
  return { label: hasStarted ? 'Clocked out' : 'Not clocked in' };
}

function getTimerCaption({ isOverdue, shift }) {
  if (isOverdue) return 'on the clock';
  return shift ? `worked of ${formatHoursMinutes(shift.minutes)}` : 'worked';
}

function describeContext({ openEntry, isOverdue, shift, nextShift }, today) {
  if (isOverdue)
    return {
      icon: Flag,
      color: 'warning',
      text: `No clock-out since ${formatDate(openEntry.date)}, ${openEntry.startTime}`,
    };
  if (openEntry?.flags.length > 0) return { icon: Flag, color: 'warning', text: openEntry.flags[0].title };
  if (openEntry && openEntry.distanceM !== null)
    return { icon: MapPinCheck, text: 'Clocked in at the branch' };
  if (shift) return { text: joinDetails(formatTimeRange(shift), shift.label) };
  if (openEntry || !nextShift) return { text: 'No shift on the rota just now' };
  return {
    text: `Next shift ${nextShift.date === today ? 'today' : formatDate(nextShift.date)}, ${formatTimeRange(nextShift)}`,
  };
}

function ContextLine({ icon: Icon = CalendarDays, color = 'neutral', text }) {
  const styles = useStyles();
  const { tones } = useTheme();
  return (
    <View aria-live="polite" style={styles.contextLine}>
      <Icon size={16} color={tones[color].foreground} />
      <AppText variant="caption" color={color} style={styles.contextText}>
        {text}
      </AppText>
    </View>
  );
}

export function ClockCard({ clock }) {
  const { shift, status, workedMinutes, hasStarted } = clock;
  const styles = useStyles();
  const today = useToday();
  const isLocating = Boolean(useQueuedEvents().incompleteEvent);
  const progress = workedMinutes / (shift?.minutes ?? DEFAULT_PLANNED_MINUTES);

  return (
    <Card style={styles.card}>
      <ProgressRing
        progress={hasStarted ? Math.max(progress, MIN_STARTED_PROGRESS) : 0}
        isPaused={status === 'onBreak'}
      >
        <StatusLabel {...describeStatus(clock)} />
        <AppText
          variant="timer"
          role="timer"
          aria-label={formatDuration(workedMinutes)}
          maxFontSizeMultiplier={1.1}
        >
          {formatHoursMinutes(workedMinutes)}
        </AppText>
        <AppText variant="caption" color="textMuted" maxFontSizeMultiplier={1.3}>
          {getTimerCaption(clock)}
        </AppText>
      </ProgressRing>
      {isLocating ? (
        <ContextLine icon={LocateFixed} text="Checking your location…" />
      ) : (
        <ContextLine {...describeContext(clock, today)} />
      )}
      <ClockButtons />
    </Card>
  );
}

const useStyles = createStyleHook(({ radii }) => ({
  card: { gap: 14, paddingTop: 20, borderRadius: radii.hero },
  contextLine: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  contextText: { flexShrink: 1 },
}));
