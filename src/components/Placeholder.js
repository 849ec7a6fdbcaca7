import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { useTheme } from '../theme';
import { RowGroup } from './Card';

/** A pulsing block in the shape of content that is loading. */
export function Placeholder({ width, height, radius }) {
  const { colors, radii } = useTheme();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      style={[
        { width, height, borderRadius: radius ?? radii.card, backgroundColor: colors.border },
        pulseStyle,
      ]}
    />
  );
}

export function ListPlaceholder({ rowCount = 5 }) {
  return (
    <RowGroup>
      {Array.from({ length: rowCount }, (_, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          <Placeholder width={40} height={40} radius={12} />
          <View style={styles.lines}>
            <Placeholder width="55%" height={13} />
            <Placeholder width="35%" height={11} />
          </View>
        </View>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingHorizontal: 14, paddingVertical: 10 },
  lines: { flex: 1, gap: 8 },
});
