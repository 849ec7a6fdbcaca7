import { View } from 'react-native';
import { createStyleHook } from '../../theme';
import { AppText } from '../AppText';

const FIELD_PADDING = 14;

/** The error of a field, or else its hint. */
export function FieldMessage({ error, hint }) {
  const styles = useStyles();
  if (!error && !hint) return null;
  return (
    <AppText
      variant="caption"
      color={error ? 'danger' : 'textMuted'}
      role={error ? 'alert' : undefined}
      aria-live="polite"
      style={styles.message}
    >
      {error?.message ?? hint}
    </AppText>
  );
}

/**
 * The outline, label and message of a field. The label overlays `children`, so the whole outline is the
 * control's touch target; the control applies `FIELD_CONTROL_STYLE`.
 */
export function FieldFrame({ label, error, hint, isFocused, accessory, children }) {
  const styles = useStyles();
  return (
    <View>
      <View style={[styles.outline, isFocused && styles.focused, error && styles.invalid]}>
        <View style={styles.control}>
          {children}
          <View aria-hidden style={styles.label}>
            <AppText
              variant="label"
              color={error ? 'danger' : 'textMuted'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.25}
            >
              {label}
            </AppText>
          </View>
        </View>
        {accessory}
      </View>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

export const FIELD_CONTROL_STYLE = {
  minHeight: 56,
  paddingHorizontal: FIELD_PADDING,
  paddingTop: 27,
  paddingBottom: 8,
};

const useStyles = createStyleHook(({ colors, tones, radii }) => ({
  outline: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: tones.danger.foreground },
  control: { flex: 1, minWidth: 0 },
  label: { position: 'absolute', top: 9, left: FIELD_PADDING, right: 4, pointerEvents: 'none' },
  message: { marginTop: 4, marginHorizontal: 4 },
}));
