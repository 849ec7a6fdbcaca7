import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useController } from 'react-hook-form';
import { Keyboard, View } from 'react-native';
import { Dropdown } from 'react-native-element-dropdown';
import { createStyleHook, useTheme } from '../../theme';
import { AppText, MAX_FONT_SCALE } from '../AppText';
import { FIELD_CONTROL_STYLE, FieldFrame } from './FieldFrame';

const MIN_SEARCHABLE_OPTION_COUNT = 12;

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
  const { colors } = useTheme();
  const { field, fieldState } = useController({ control, name, rules: { required: requiredMessage } });
  // The library matches items by a string field, and values can be null or numbers.
  const items = options.map((option) => ({ ...option, key: String(option.value) }));
  const selectedItem = items.find((item) => item.value === field.value);

  const renderItem = (item, isSelected) => (
    <View style={styles.item}>
      <AppText variant={isSelected ? 'bodyStrong' : 'body'} style={styles.itemLabel}>
        {item.label}
      </AppText>
      {isSelected && <Check size={18} color={colors.primary} />}
    </View>
  );

  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error}>
      <Dropdown
        testID={`${label} select`}
        accessibilityLabel={`${label}, ${selectedItem?.label ?? placeholder}`}
        data={items}
        value={selectedItem?.key}
        valueField="key"
        labelField="label"
        onChange={(item) => field.onChange(item.value)}
        onFocus={Keyboard.dismiss}
        placeholder={placeholder}
        search={items.length >= MIN_SEARCHABLE_OPTION_COUNT}
        searchPlaceholder="Search"
        searchPlaceholderTextColor={colors.textMuted}
        autoScroll={false}
        maxHeight={300}
        activeColor={colors.surfaceMuted}
        renderItem={renderItem}
        renderRightIcon={() => <ChevronDown size={18} color={colors.textMuted} style={styles.chevron} />}
        selectedTextProps={{ numberOfLines: 1, maxFontSizeMultiplier: MAX_FONT_SCALE }}
        style={FIELD_CONTROL_STYLE}
        selectedTextStyle={styles.selectedText}
        placeholderStyle={styles.placeholder}
        containerStyle={styles.list}
        inputSearchStyle={styles.search}
      />
    </FieldFrame>
  );
}

const useStyles = createStyleHook(({ colors, typography, radii, shadows }) => ({
  selectedText: { ...typography.bodyStrong, color: colors.text },
  placeholder: { ...typography.body, color: colors.textMuted },
  chevron: { marginTop: -18 },
  list: {
    overflow: 'hidden',
    borderRadius: radii.field,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
  },
  search: {
    borderRadius: radii.shift,
    borderColor: colors.border,
    color: colors.text,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
  },
  item: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 14,
    paddingVertical: 8,
  },
  itemLabel: { flex: 1 },
}));
