import { View } from 'react-native';
import { createStyleHook } from '../../../theme';
import { useToday } from '../../session';
import { GRID_END_PADDING, NAME_COLUMN_WIDTH } from '../lib/gridLayout';
import { DayHeader } from './DayHeader';
import { DayNotes } from './DayNotes';
import { GridText } from './GridText';

/** The fixed header of the grid. Editors also see each day's coverage, which is a gap when it has a shortfall. */
export function WeekHeader({ rotaWeek: { days, shifts, canEdit }, shortfalls = [], onDayPress }) {
  const styles = useStyles();
  const today = useToday();
  const hasShortfall = (day) => shortfalls.some(({ date }) => date === day.date);

  return (
    <View style={styles.header}>
      <View style={styles.days}>
        <View style={styles.corner}>{canEdit && <GridText color="textMuted">Cover</GridText>}</View>
        {days.map((day) => (
          <DayHeader
            key={day.date}
            day={{ ...day, isGap: day.isGap || hasShortfall(day) }}
            isToday={day.date === today}
            showsCoverage={canEdit}
            onPress={() => onDayPress(day.date)}
          />
        ))}
      </View>
      <DayNotes days={days} shortfalls={shifts.length > 0 ? shortfalls : []} onDayPress={onDayPress} />
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  header: {
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  days: { flexDirection: 'row', paddingRight: GRID_END_PADDING },
  corner: { width: NAME_COLUMN_WIDTH, justifyContent: 'flex-end', paddingLeft: 8, paddingBottom: 10 },
}));
