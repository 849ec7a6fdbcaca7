import { View } from 'react-native';
import { createStyleHook } from '../theme';
import { AppText } from './AppText';

const MAX_COUNT = 99;

/** A count over the top right corner of an icon. The control that holds it announces the count. */
export function CountBadge({ count }) {
  const styles = useStyles();
  if (!count) return null;
  return (
    <View aria-hidden style={styles.anchor}>
      <View style={styles.badge}>
        <AppText variant="smallBold" color="onBadge" maxFontSizeMultiplier={1.1}>
          {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors, radii }) => ({
  anchor: {
    position: 'absolute',
    top: -7,
    left: 12,
    width: 40,
    alignItems: 'flex-start',
    pointerEvents: 'none',
  },
  badge: {
    minWidth: 18,
    height: 18,
    paddingHorizontal: 5,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.badge,
  },
}));
