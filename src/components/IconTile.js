import { View } from 'react-native';
import { useTheme } from '../theme';

export function IconTile({ icon: Icon, tone = 'brand', size = 40 }) {
  const { fill, foreground } = useTheme().tones[tone];
  return (
    <View
      style={{
        width: size,
        height: size,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: size * 0.3,
        backgroundColor: fill,
      }}
    >
      <Icon size={Math.max(16, size / 2)} color={foreground} />
    </View>
  );
}
