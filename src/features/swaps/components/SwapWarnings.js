import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';
import { AppText } from '../../../components';
import { createStyleHook, useTheme } from '../../../theme';

export function SwapWarnings({ warnings }) {
  const styles = useStyles();
  const { tones } = useTheme();
  if (warnings.length === 0) return null;

  return (
    <View aria-live="polite" style={styles.list}>
      {warnings.map((message) => (
        <View key={message} style={styles.warning}>
          <TriangleAlert size={18} color={tones.warning.foreground} />
          <AppText variant="caption" color="warning" style={styles.text}>
            {message}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyleHook(({ radii, tones }) => ({
  list: {
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: 12,
    borderRadius: radii.field,
    backgroundColor: tones.warning.fill,
  },
  warning: { flexDirection: 'row', gap: 10 },
  text: { flex: 1 },
}));
