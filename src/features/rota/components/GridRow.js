import { replaceEqualDeep } from '@tanstack/react-query';
import { memo } from 'react';
import { View } from 'react-native';
import { createStyleHook } from '../../../theme';
import { GRID_END_PADDING, ROW_BORDER_WIDTH } from '../lib/gridLayout';
import { GridCell } from './GridCell';
import { RowHeader } from './RowHeader';

// Every change to the week rebuilds all row objects, so they are compared by value.
const arePropsEqual = (previousProps, nextProps) =>
  replaceEqualDeep(previousProps, nextProps) === previousProps;

export const GridRow = memo(function GridRow({ row, showsAddIcons, onShiftPress, onCellPress }) {
  const styles = useStyles();
  return (
    <View style={[styles.row, { height: row.height }]}>
      {row.isCurrentUser && <View style={styles.currentUserIndicator} />}
      <RowHeader {...row.header} />
      {row.cells.map((cell) => (
        <GridCell
          key={cell.weekday}
          cell={cell}
          hasFreeSlot={cell.shifts.length < row.tileCount}
          showsAddIcon={showsAddIcons}
          onShiftPress={onShiftPress}
          onCellPress={row.isAssignable ? onCellPress : undefined}
        />
      ))}
    </View>
  );
}, arePropsEqual);

const useStyles = createStyleHook(({ colors }) => ({
  row: {
    flexDirection: 'row',
    paddingRight: GRID_END_PADDING,
    borderBottomWidth: ROW_BORDER_WIDTH,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  currentUserIndicator: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    width: 3,
    backgroundColor: colors.primary,
  },
}));
