import { useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedRef, useAnimatedScrollHandler, useSharedValue } from 'react-native-reanimated';
import { useRefreshControl } from '../../../components';
import { useProfile } from '../../session';
import { useShiftDrag } from '../hooks/useShiftDrag';
import { useShiftMoves } from '../hooks/useShiftMoves';
import { buildGridLayout } from '../lib/gridLayout';
import { buildRotaRows } from '../lib/rotaRows';
import { DragOverlay } from './DragOverlay';
import { GridFooter } from './GridFooter';
import { GridRow } from './GridRow';

/** The rows of a week. `onShiftPress(shift)` and `onCellPress(cell)` must be stable, or every row re-renders. */
export function RotaGrid({ rotaWeek, unavailability, summary, onShiftPress, onCellPress }) {
  const currentMembershipId = useProfile().membership.id;
  const refreshControl = useRefreshControl();
  const [viewport, setViewport] = useState(useWindowDimensions());
  const listRef = useAnimatedRef();
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler((event) => scrollOffset.set(event.contentOffset.y));

  const { shifts, moveShift } = useShiftMoves(rotaWeek);
  const rows = useMemo(
    () => buildRotaRows({ ...rotaWeek, shifts }, { currentMembershipId, unavailability }),
    [rotaWeek, shifts, currentMembershipId, unavailability],
  );
  const layout = useMemo(() => buildGridLayout(rows, viewport), [rows, viewport]);
  const { gesture, drag, pointer } = useShiftDrag({
    rows,
    layout,
    scrollOffset,
    onDrop: (shift, { membershipId, weekday }) =>
      moveShift(shift, { membershipId, date: rotaWeek.days[weekday - 1].date }),
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        testID="rotaGrid"
        style={styles.viewport}
        onLayout={(event) => setViewport(event.nativeEvent.layout)}
      >
        <Animated.FlatList
          ref={listRef}
          data={rows}
          renderItem={({ item }) => (
            <GridRow row={item} onShiftPress={onShiftPress} onCellPress={onCellPress} />
          )}
          getItemLayout={(_rows, index) => ({
            index,
            offset: layout.rows[index].top,
            length: layout.rows[index].height,
          })}
          windowSize={5}
          onScroll={handleScroll}
          refreshControl={refreshControl}
          ListFooterComponent={<GridFooter shifts={shifts} canEdit={rotaWeek.canEdit} summary={summary} />}
        />
        {drag && (
          <DragOverlay
            {...drag}
            pointer={pointer}
            layout={layout}
            listRef={listRef}
            scrollOffset={scrollOffset}
          />
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ viewport: { flex: 1 } });
