import { Pressable, View } from 'react-native';
import { createStyleHook, PRESSED_STYLE } from '../../../theme';
import { TILE_GAP } from '../lib/gridLayout';
import { GridText } from './GridText';
import { MarkerTile } from './GridTiles';

/** The part of a cell below its shifts. It shows the cell's markers, and adds a shift through `onPress(cell)`. */
export function FreeSlot({ cell, showsAddIcon, onPress }) {
  const styles = useStyles();
  const label = [cell.label, ...cell.markers.map(({ description }) => description)].join(', ');
  const markerTiles = cell.markers.map((marker, markerIndex) => (
    <MarkerTile key={markerIndex} marker={marker} />
  ));

  if (!onPress) {
    return (
      markerTiles.length > 0 && (
        <View accessible role="img" aria-label={label} style={styles.slot}>
          {markerTiles}
        </View>
      )
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={`${label}, add shift`}
      onPress={() => onPress(cell)}
      style={({ pressed }) => [styles.slot, pressed && styles.pressed]}
    >
      {markerTiles}
      {showsAddIcon && (
        <View style={styles.addIcon}>
          {/* A glyph, because a pattern for 50 members would mount 350 native SVG views. */}
          <GridText variant="body" color="controlBorder">
            +
          </GridText>
        </View>
      )}
    </Pressable>
  );
}

const useStyles = createStyleHook(({ colors, tones, radii }) => ({
  slot: { flex: 1, gap: TILE_GAP, borderRadius: radii.shift },
  addIcon: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.shift,
    backgroundColor: colors.background,
  },
  pressed: { ...PRESSED_STYLE, backgroundColor: tones.brand.fill },
}));
