import { View } from 'react-native';
import { createStyleHook, useTheme } from '../theme';
import { AppText } from './AppText';

/** An illustrated message in the centre of the free space. `children` are its buttons. */
export function EmptyState({ icon: Icon, tone = 'brand', title, message, children }) {
  const styles = useStyles();
  const { fill, foreground } = useTheme().tones[tone];

  return (
    <View style={styles.container}>
      <View style={[styles.circle, { backgroundColor: fill }]}>
        <View style={styles.tile}>
          <Icon size={36} color={foreground} />
        </View>
      </View>
      <AppText variant="subtitle" align="center">
        {title}
      </AppText>
      {Boolean(message) && (
        <AppText color="textMuted" align="center">
          {message}
        </AppText>
      )}
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors, radii, shadows }) => ({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 8, padding: 24 },
  circle: {
    width: 132,
    height: 132,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: 12,
    borderRadius: radii.pill,
  },
  tile: {
    padding: 18,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
    transform: [{ rotate: '-6deg' }],
  },
  actions: { alignSelf: 'stretch', gap: 10, marginTop: 12 },
}));
