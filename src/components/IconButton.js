import { ActivityIndicator, View } from 'react-native';
import { createStyleHook, MIN_TOUCH_SIZE, useTheme } from '../theme';
import { CountBadge } from './CountBadge';
import { Touchable } from './Touchable';

/** A round button. `label` is for screen readers; `isPlain` removes the outline. */
export function IconButton({
  icon: Icon,
  label,
  badgeCount,
  isPlain = false,
  isLoading = false,
  isDisabled = false,
  onPress,
}) {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[styles.button, !isPlain && styles.outlined, isDisabled && styles.disabled]}
    >
      <View>
        {isLoading ? <ActivityIndicator color={colors.text} /> : <Icon size={20} color={colors.text} />}
        <CountBadge count={badgeCount} />
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors, radii }) => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  outlined: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  disabled: { opacity: 0.35 },
}));
