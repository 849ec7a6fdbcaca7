import Star from 'lucide-react-native/icons/star';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';
import { Touchable } from '../../../components';
import { formatLongDate } from '../../../lib/dateFormats';
import { formatDateAs } from '../../../lib/dates';
import { createStyleHook, MIN_TOUCH_SIZE, useTheme } from '../../../theme';
import { CELL_PADDING_X } from '../lib/gridLayout';
import { GridText } from './GridText';

// A longer count fills the pill, and the icon moves to its corner.
const MAX_INLINE_COUNT_LENGTH = 3;

/** A day without required cover has only its assigned count. */
const formatCoverage = ({ assignedCount, requiredCount }, separator) =>
  requiredCount > 0 ? `${assignedCount}${separator}${requiredCount}` : String(assignedCount);

function getCoverageTone({ isGap, requiredCount }) {
  if (isGap) return 'danger';
  return requiredCount > 0 ? 'success' : 'neutral';
}

function CoveragePill({ day }) {
  const styles = useStyles();
  const tone = getCoverageTone(day);
  const { fill, foreground } = useTheme().tones[tone];
  const countText = formatCoverage(day, '/');

  return (
    <View style={[styles.pill, { backgroundColor: fill }]}>
      {day.isGap && (
        <View style={countText.length > MAX_INLINE_COUNT_LENGTH && styles.cornerIcon}>
          <TriangleAlert size={10} strokeWidth={2.6} color={foreground} />
        </View>
      )}
      <GridText variant="smallBold" color={tone}>
        {countText}
      </GridText>
    </View>
  );
}

function describeDay(day, showsCoverage) {
  const coverageParts = showsCoverage ? [`cover ${formatCoverage(day, ' of ')}`, day.isGap && 'gap'] : [];
  return [formatLongDate(day.date), day.bankHoliday, ...coverageParts].filter(Boolean).join(', ');
}

export function DayHeader({ day, isToday, showsCoverage, onPress }) {
  const styles = useStyles();
  const { foreground: holidayColor } = useTheme().tones.violet;

  return (
    <Touchable aria-label={describeDay(day, showsCoverage)} onPress={onPress} style={styles.day}>
      <GridText variant="smallStrong" color={isToday ? 'brand' : 'textMuted'} align="center">
        {formatDateAs(day.date, 'ddd').toUpperCase()}
      </GridText>
      <View style={styles.dateLine}>
        <GridText variant="heading" color={isToday ? 'brand' : 'text'}>
          {formatDateAs(day.date, 'D')}
        </GridText>
        {day.bankHoliday && <Star size={10} color={holidayColor} fill={holidayColor} />}
      </View>
      {showsCoverage && <CoveragePill day={day} />}
    </Touchable>
  );
}

const useStyles = createStyleHook(({ radii }) => ({
  day: { flex: 1, minHeight: MIN_TOUCH_SIZE, paddingHorizontal: CELL_PADDING_X, paddingVertical: 7 },
  dateLine: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 1 },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
    marginTop: 2,
    paddingVertical: 3,
    borderRadius: radii.pill,
  },
  cornerIcon: { position: 'absolute', top: -7, right: -1 },
}));
