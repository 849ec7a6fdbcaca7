import { ActivityIndicator } from 'react-native';
import { createStyleHook, MIN_TOUCH_SIZE, useTheme } from '../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

function getVariantColors({ colors, tones }, variant) {
  return {
    primary: { fill: colors.primary, foreground: colors.onPrimary },
    secondary: { fill: colors.surface, foreground: colors.text, border: colors.border },
    tinted: tones.brand,
    danger: tones.danger,
    text: { fill: 'transparent', foreground: tones.brand.foreground },
    hero: { fill: colors.onHero, foreground: colors.onHeroButton },
    heroMuted: { fill: colors.heroButtonMuted, foreground: colors.onHero },
  }[variant];
}

/**
 * @param {object} props
 * @param {'primary' | 'secondary' | 'tinted' | 'danger' | 'text' | 'hero' | 'heroMuted'} [props.variant]
 * @param {boolean} [props.isCompact] 44 pt high instead of 52.
 */
export function Button({
  label,
  icon: Icon,
  variant = 'primary',
  isCompact = false,
  isLoading = false,
  isDisabled = false,
  style,
  ...touchableProps
}) {
  const styles = useStyles();
  const { fill, foreground, border = 'transparent' } = getVariantColors(useTheme(), variant);

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      style={[
        styles.button,
        isCompact && styles.compact,
        isDisabled && styles.disabled,
        { backgroundColor: fill, borderColor: border },
        style,
      ]}
      {...touchableProps}
    >
      {isLoading && <ActivityIndicator color={foreground} />}
      {Icon && !isLoading && <Icon size={isCompact ? 17 : 20} color={foreground} />}
      <AppText
        variant={isCompact ? 'bodyStrong' : 'button'}
        align="center"
        style={[styles.label, { color: foreground }]}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ radii }) => ({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: radii.pill,
    borderWidth: 1,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, gap: 6 },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
}));
