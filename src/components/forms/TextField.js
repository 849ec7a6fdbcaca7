import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useContext, useState } from 'react';
import { useController } from 'react-hook-form';
import { TextInput } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { createStyleHook, useTheme } from '../../theme';
import { MAX_FONT_SCALE } from '../AppText';
import { SheetContext } from '../sheets/SheetContext';
import { FIELD_CONTROL_STYLE, FieldFrame } from './FieldFrame';
import { FormSubmitContext } from './FormSubmitContext';

/**
 * A text field whose value is the typed string; the server parses numbers. Other props go to `TextInput`.
 *
 * @param {object} props
 * @param {string} [props.requiredMessage] Makes the field required.
 * @param {'next' | 'go'} [props.returnKeyType] `next` focuses the next field, and `go` submits the form.
 */
export function TextField({
  control,
  name,
  label,
  hint,
  requiredMessage,
  accessory,
  returnKeyType,
  ...inputProps
}) {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name, rules: { required: requiredMessage } });
  const [isFocused, setIsFocused] = useState(false);
  const Input = useContext(SheetContext) ? BottomSheetTextInput : TextInput;
  const returnKeyHandlers = {
    go: useContext(FormSubmitContext),
    next: () => KeyboardController.setFocusTo('next'),
  };

  return (
    <FieldFrame
      label={label}
      hint={hint}
      error={fieldState.error}
      isFocused={isFocused}
      accessory={accessory}
    >
      <Input
        ref={ref}
        aria-label={label}
        value={value}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        returnKeyType={returnKeyType}
        submitBehavior={returnKeyType === 'next' ? 'submit' : undefined}
        onSubmitEditing={returnKeyHandlers[returnKeyType]}
        keyboardAppearance={scheme}
        cursorColor={colors.primary}
        placeholderTextColor={colors.textMuted}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[
          styles.input,
          (inputProps.multiline || !value) && styles.regularText,
          inputProps.multiline && styles.multiline,
        ]}
        {...inputProps}
      />
    </FieldFrame>
  );
}

// The input takes no line height, which would offset its text on iOS.
const useStyles = createStyleHook(({ colors, typography }) => ({
  input: {
    ...FIELD_CONTROL_STYLE,
    color: colors.text,
    fontFamily: typography.bodyStrong.fontFamily,
    fontSize: typography.body.fontSize,
  },
  regularText: { fontFamily: typography.body.fontFamily },
  // Padding scrolls with the text, so a margin keeps long text from passing under the label.
  multiline: {
    marginTop: FIELD_CONTROL_STYLE.paddingTop,
    paddingTop: 0,
    minHeight: 70,
    maxHeight: 240,
    textAlignVertical: 'top',
  },
}));
