import { StyleSheet, View } from 'react-native';
import { Circle, Svg } from 'react-native-svg';
import { useTheme } from '../../../theme';

const RING_SIZE = 212;
const STROKE_WIDTH = 14;
const CENTRE = RING_SIZE / 2;
const RADIUS = (RING_SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = { cx: CENTRE, cy: CENTRE, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: 'none' };

/** A ring filled clockwise to `progress` (0 to 1), around `children`. */
export function ProgressRing({ progress, isPaused, children }) {
  const { colors, tones } = useTheme();
  return (
    <View style={styles.container}>
      <View style={styles.ring}>
        <Svg width={RING_SIZE} height={RING_SIZE}>
          <Circle {...CIRCLE_PROPS} stroke={isPaused ? tones.info.fill : tones.brand.fill} />
          {progress > 0 && (
            <Circle
              {...CIRCLE_PROPS}
              stroke={isPaused ? colors.chartRegular : colors.progress}
              strokeLinecap="round"
              strokeDasharray={[Math.min(progress, 1) * CIRCUMFERENCE, CIRCUMFERENCE]}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    width: RING_SIZE,
    height: RING_SIZE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
