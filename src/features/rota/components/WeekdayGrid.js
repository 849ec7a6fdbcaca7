import { View } from 'react-native';
import { WEEKDAYS } from '../../../lib/dateFormats';
import { createStyleHook, GUTTER } from '../../../theme';
import { GRID_END_PADDING, NAME_COLUMN_WIDTH } from '../lib/gridLayout';
import { buildGridRows } from '../lib/gridRows';
import { GridRow } from './GridRow';
import { GridText } from './GridText';

// The grid scrolls with its form, so the header repeats instead of staying fixed.
const ROWS_PER_HEADER = 9;

function WeekdayHeader() {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.header}>
      {WEEKDAYS.map(({ label }) => (
        <GridText key={label} variant="smallStrong" color="textMuted" align="center" style={styles.weekday}>
          {label.toUpperCase()}
        </GridText>
      ))}
    </View>
  );
}

/** The grid of a week without dates, which extends to the edges of a padded screen. */
export function WeekdayGrid({ members, shifts, onShiftPress, onCellPress }) {
  const styles = useStyles();
  const rows = buildGridRows({ members, shifts, dayLabels: WEEKDAYS.map(({ name }) => name), canEdit: true });

  return (
    <View style={styles.grid}>
      {rows.map((row, rowIndex) => (
        <View key={row.key}>
          {rowIndex % ROWS_PER_HEADER === 0 && <WeekdayHeader />}
          <GridRow showsAddIcons row={row} onShiftPress={onShiftPress} onCellPress={onCellPress} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  grid: {
    marginHorizontal: -GUTTER,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  header: {
    flexDirection: 'row',
    paddingVertical: 8,
    paddingLeft: NAME_COLUMN_WIDTH,
    paddingRight: GRID_END_PADDING,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  weekday: { flex: 1 },
}));
