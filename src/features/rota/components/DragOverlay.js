import { selectionAsync } from 'expo-haptics';
import { View } from 'react-native';
import Animated, { useAnimatedReaction, useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { createStyleHook } from '../../../theme';
import { useEdgeScroll } from '../hooks/useEdgeScroll';
import { findDropTarget, TILE_HEIGHT } from '../lib/gridLayout';
import { ShiftTile } from './GridTiles';

// Keeps the tile's times visible above the finger.
const TILE_LIFT = 22;

/** Draws a drag over the list, so that no row renders it: the dimmed source, the drop target and the moving tile. */
export function DragOverlay({ shift, tile, origin, pointer, layout, listRef, scrollOffset }) {
  const styles = useStyles();
  const target = useDerivedValue(() => findDropTarget(layout, pointer.get(), scrollOffset.get()));
  useEdgeScroll({ listRef, layout, origin, pointer });

  useAnimatedReaction(
    () => target.get() && `${target.get().rowIndex}:${target.get().dayIndex}`,
    (cellKey, previousCellKey) => {
      if (cellKey && previousCellKey && cellKey !== previousCellKey) scheduleOnRN(selectionAsync);
    },
  );

  const sourceStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: tile.left }, { translateY: tile.top - scrollOffset.get() }],
  }));
  const targetStyle = useAnimatedStyle(() => {
    const cell = target.get();
    if (!cell) return { opacity: 0 };
    return {
      opacity: 1,
      height: cell.height,
      transform: [{ translateX: cell.left }, { translateY: cell.top - scrollOffset.get() }],
    };
  });
  const tileStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: tile.left + pointer.get().x - origin.x },
      { translateY: tile.top - origin.scrollOffset + pointer.get().y - origin.y - TILE_LIFT },
      { rotate: '5deg' },
      { scale: 1.12 },
    ],
  }));
  const frameStyle = [styles.frame, { width: tile.width }];

  return (
    <View aria-hidden testID="dragOverlay" style={styles.overlay}>
      <Animated.View style={[frameStyle, styles.source, sourceStyle]} />
      <Animated.View style={[frameStyle, styles.target, targetStyle]}>
        <View style={styles.targetFill} />
      </Animated.View>
      <Animated.View style={[frameStyle, styles.tile, tileStyle]}>
        <ShiftTile shift={shift} />
      </Animated.View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors, tones, radii, shadows }) => ({
  overlay: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  frame: { position: 'absolute', top: 0, left: 0, height: TILE_HEIGHT, borderRadius: radii.shift },
  source: { opacity: 0.7, backgroundColor: colors.surface },
  target: { overflow: 'hidden', borderWidth: 2, borderColor: colors.primary },
  targetFill: { flex: 1, opacity: 0.7, backgroundColor: tones.brand.fill },
  tile: { boxShadow: shadows.raised },
}));
