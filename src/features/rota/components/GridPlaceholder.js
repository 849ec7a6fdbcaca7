import { View } from 'react-native';
import { Placeholder } from '../../../components';
import { WEEKDAYS } from '../../../lib/dateFormats';
import { createStyleHook, useTheme } from '../../../theme';
import {
  CELL_PADDING_X,
  getRowHeight,
  GRID_END_PADDING,
  NAME_COLUMN_WIDTH,
  TILE_HEIGHT,
} from '../lib/gridLayout';

const FILLED_WEEKDAYS_BY_ROW = [
  [1, 2, 3, 4, 5, 6, 7],
  [6],
  [1, 2, 4],
  [3, 5, 6, 7],
  [1, 2, 4, 5],
  [2, 3, 4],
  [1, 5, 6],
];

export function GridPlaceholder() {
  const styles = useStyles();
  const { radii } = useTheme();
  return (
    <View>
      {FILLED_WEEKDAYS_BY_ROW.map((weekdays, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          <View style={styles.name}>
            <Placeholder width={44} height={12} />
          </View>
          {WEEKDAYS.map(({ value }) => (
            <View key={value} style={styles.cell}>
              {weekdays.includes(value) && <Placeholder height={TILE_HEIGHT} radius={radii.shift} />}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  row: {
    height: getRowHeight(1),
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: GRID_END_PADDING,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  name: { width: NAME_COLUMN_WIDTH, alignItems: 'center' },
  cell: { flex: 1, paddingHorizontal: CELL_PADDING_X },
}));
