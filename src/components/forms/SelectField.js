import { useRef, useState } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard, Pressable, StyleSheet } from 'react-native';
import { useServices } from '../../services/ServicesContext';
import { createStyleHook, PRESSED_STYLE } from '../../theme';
import { OptionSheet } from '../sheets/OptionSheet';
import { FieldFrame } from './FieldFrame';
import { OptionDropdown } from './OptionDropdown';

/** One choice from `options` (`{ value, label }`). A long list has a search box. */
export function SelectField({
  control,
  name,
  label,
  hint,
  requiredMessage,
  options,
  placeholder = 'Choose',
}) {
  const styles = useStyles();
  const { isScreenReaderEnabled } = useServices();
  const { field, fieldState } = useController({ control, name, rules: { required: requiredMessage } });
  const dropdownRef = useRef(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedOption = options.find(({ value }) => value === field.value);
  const listProps = { title: label, options, value: field.value, onSelect: field.onChange };

  // The dropdown wraps its list in one accessible element, so VoiceOver cannot reach the options.
  async function openOptions() {
    Keyboard.dismiss();
    if (await isScreenReaderEnabled()) setIsSheetOpen(true);
    else dropdownRef.current.open();
  }

  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error}>
      <OptionDropdown ref={dropdownRef} placeholder={placeholder} {...listProps} />
      {/* The dropdown's own touch target is only its line of text. */}
      <Pressable
        testID={`${label} select`}
        role="combobox"
        aria-label={`${label}, ${selectedOption?.label ?? placeholder}`}
        onPress={openOptions}
        style={({ pressed }) => [StyleSheet.absoluteFill, pressed && styles.pressed]}
      />
      {isSheetOpen && <OptionSheet {...listProps} onClose={() => setIsSheetOpen(false)} />}
    </FieldFrame>
  );
}

const useStyles = createStyleHook(({ colors, radii }) => ({
  pressed: { ...PRESSED_STYLE, borderRadius: radii.field, backgroundColor: colors.surface },
}));
