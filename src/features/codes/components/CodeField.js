import { useEffect, useRef } from 'react';
import { useController } from 'react-hook-form';
import { Platform, View } from 'react-native';
import { OtpInput } from 'react-native-otp-entry';
import { AppText, FieldMessage } from '../../../components';
import { createStyleHook, useTheme } from '../../../theme';
import { CODE_LENGTH, extractCode } from '../lib/codeFormats';

// These keyboards compose no words, so changing the case of the typed text cannot duplicate characters.
const CODE_KEYBOARD = Platform.select({ ios: 'ascii-capable', android: 'visible-password' });

const validateLength = (code) => code.length === CODE_LENGTH || `Enter all ${CODE_LENGTH} characters.`;

/** A join code or reset code, with one box for each character. */
export function CodeField({ control, name, label, hint, autoFocus = false }) {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name, rules: { validate: validateLength } });

  // `OtpInput` keeps its own text, and has no `value` prop.
  const inputRef = useRef(null);
  useEffect(() => {
    inputRef.current.setValue(value);
  }, [value]);

  function changeText(text) {
    // A paste lands after the existing characters, which a complete code replaces.
    const appendedCode = text.startsWith(value) ? extractCode(text.slice(value.length)) : '';
    const code = appendedCode.length === CODE_LENGTH ? appendedCode : extractCode(text);
    // Updating both in one render stops the native input from reverting to the previous text.
    inputRef.current.setValue(code);
    onChange(code);
  }

  return (
    <View>
      <AppText aria-hidden variant="caption" color="textMuted" style={styles.label}>
        {label}
      </AppText>
      <OtpInput
        ref={inputRef}
        type="alphanumeric"
        numberOfDigits={CODE_LENGTH}
        autoFocus={autoFocus}
        focusColor={colors.primary}
        textProps={{ maxFontSizeMultiplier: 1.2 }}
        // The default handler and length limit would reject a pasted code that has spaces or hyphens.
        textInputProps={{
          'aria-label': label,
          onChangeText: changeText,
          maxLength: undefined,
          inputMode: undefined,
          keyboardType: CODE_KEYBOARD,
          keyboardAppearance: scheme,
          autoCapitalize: 'characters',
          autoCorrect: false,
        }}
        theme={{
          containerStyle: styles.boxes,
          pinCodeContainerStyle: [styles.box, error && styles.invalidBox],
          pinCodeTextStyle: styles.character,
        }}
      />
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

const useStyles = createStyleHook(({ colors, tones, radii, typography }) => ({
  label: { marginHorizontal: 4, marginBottom: 6 },
  boxes: { gap: 6, marginBottom: 2 },
  box: {
    flex: 1,
    width: 'auto',
    height: 56,
    borderRadius: radii.tile,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
  invalidBox: { borderColor: tones.danger.foreground },
  character: { ...typography.subtitle, color: colors.text },
}));
