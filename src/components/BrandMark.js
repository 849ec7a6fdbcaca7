import { Rect, Svg } from 'react-native-svg';
import { useTheme } from '../theme';

const THREAD_POSITIONS = [10, 35, 60, 85];
const BARS = [
  { x: 0, y: 13, width: 73 },
  { x: 25, y: 40, width: 73 },
  { x: 0, y: 67, width: 48 },
];

export function BrandMark({ size }) {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 98 100">
      {THREAD_POSITIONS.map((x) => (
        <Rect key={x} x={x} width={3.5} height={100} rx={1.75} fill={colors.onHero} opacity={0.45} />
      ))}
      {BARS.map((bar) => (
        <Rect key={bar.y} {...bar} height={20} rx={7} fill={colors.onHero} />
      ))}
    </Svg>
  );
}
