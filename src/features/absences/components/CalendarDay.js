import { View } from 'react-native';
import { AppText, Touchable } from '../../../components';
import { formatLongDate } from '../../../lib/dateFormats';
import { createStyleHook, MIN_TOUCH_SIZE, useTheme } from '../../../theme';

const CIRCLE_SIZE = 38;
const MAX_CELL_FONT_SCALE = 1.2;

function getNumberColor({ isFirst, isLast, isSelected, bankHoliday }) {
  if (isFirst || isLast) return 'onPrimary';
  if (bankHoliday) return 'violet';
  return isSelected ? 'brand' : 'text';
}

function DayBadge({ count, tone }) {
  const styles = useStyles();
  const { foreground } = useTheme().tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: foreground }]}>
      <AppText variant="smallBold" color="surface" allowFontScaling={false}>
        {count}
      </AppText>
    </View>
  );
}

/** The `dayComponent` of react-native-calendars. `MonthCalendar` builds its `marking`. */
export function CalendarDay({ date, marking = {}, onPress }) {
  const styles = useStyles();
  const { tones } = useTheme();
  const { isFirst, isLast, isSelected, isToday, isDisabled, bankHoliday, badge } = marking;
  const isEndpoint = isFirst || isLast;
  const label = [formatLongDate(date.dateString), bankHoliday, badge && `${badge.count} off`];

  return (
    <Touchable
      aria-label={label.filter(Boolean).join(', ')}
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={() => onPress(date)}
      style={[styles.day, isDisabled && styles.disabled]}
    >
      {isSelected && <View style={[styles.band, isFirst && styles.firstBand, isLast && styles.lastBand]} />}
      <View
        style={[
          styles.circle,
          badge && { backgroundColor: tones[badge.tone].fill },
          isToday && styles.todayCircle,
          isEndpoint && styles.endpointCircle,
        ]}
      >
        <AppText
          variant={isSelected || isToday || bankHoliday ? 'bodyStrong' : 'body'}
          color={getNumberColor(marking)}
          maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
        >
          {date.day}
        </AppText>
        {bankHoliday && <View style={[styles.holidayDot, isEndpoint && styles.endpointDot]} />}
        {badge && <DayBadge {...badge} />}
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors, tones, radii }) => ({
  day: { alignSelf: 'stretch', minHeight: MIN_TOUCH_SIZE, alignItems: 'center' },
  disabled: { opacity: 0.35 },
  band: { position: 'absolute', left: 0, right: 0, height: CIRCLE_SIZE, backgroundColor: tones.brand.fill },
  firstBand: { left: '50%' },
  lastBand: { right: '50%' },
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  todayCircle: { borderColor: colors.primary },
  endpointCircle: { borderColor: colors.primary, backgroundColor: colors.primary },
  holidayDot: {
    position: 'absolute',
    bottom: 2,
    width: 5,
    height: 5,
    borderRadius: radii.pill,
    backgroundColor: tones.violet.foreground,
  },
  endpointDot: { backgroundColor: colors.onPrimary },
  badge: {
    position: 'absolute',
    top: -5,
    right: -6,
    minWidth: 18,
    height: 18,
    paddingHorizontal: 3,
    borderWidth: 1.5,
    borderColor: colors.surface,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
}));
