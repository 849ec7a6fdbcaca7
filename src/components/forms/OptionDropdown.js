import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { View } from 'react-native';
import { Dropdown } from 'react-native-element-dropdown';
import { createStyleHook, useTheme } from '../../theme';
import { AppText, MAX_FONT_SCALE } from '../AppText';
import { FIELD_CONTROL_STYLE } from './FieldFrame';

const MIN_SEARCHABLE_OPTION_COUNT = 12;

/**
 * Shows the selected option; `ref.current.open()` shows the list. The list is a dialog, because the library
 * anchors it under a field with no room there, and offsets it by the status bar on edge-to-edge Android.
 */
export function OptionDropdown({ ref, title, placeholder, options, value, onSelect }) {
  const styles = useStyles();
  const { colors } = useTheme();
  // The library matches items by a string field, and values can be null or numbers.
  const items = options.map((option) => ({ ...option, key: String(option.value) }));
  const isSearchable = items.length >= MIN_SEARCHABLE_OPTION_COUNT;

  const header = (
    <AppText variant="heading" style={styles.title}>
      {title}
    </AppText>
  );
  const renderItem = (item, isSelected) => (
    <View style={styles.item}>
      <AppText variant={isSelected ? 'bodyStrong' : 'body'} style={styles.itemLabel}>
        {item.label}
      </AppText>
      {isSelected && <Check size={18} color={colors.primary} />}
    </View>
  );

  return (
    <Dropdown
      ref={ref}
      mode="modal"
      data={items}
      value={String(value)}
      valueField="key"
      labelField="label"
      onChange={(item) => onSelect(item.value)}
      placeholder={placeholder}
      search={isSearchable}
      searchPlaceholder="Search"
      searchPlaceholderTextColor={colors.textMuted}
      autoScroll={false}
      inverted={false}
      flatListProps={isSearchable ? undefined : { ListHeaderComponent: header }}
      activeColor={colors.surfaceMuted}
      backgroundColor={colors.backdrop}
      renderItem={renderItem}
      renderRightIcon={() => <ChevronDown size={18} color={colors.textMuted} style={styles.chevron} />}
      selectedTextProps={{ numberOfLines: 1, maxFontSizeMultiplier: MAX_FONT_SCALE }}
      style={FIELD_CONTROL_STYLE}
      selectedTextStyle={styles.selectedText}
      placeholderStyle={styles.placeholder}
      containerStyle={[styles.list, isSearchable && styles.searchableList]}
      inputSearchStyle={styles.search}
    />
  );
}

const useStyles = createStyleHook(({ colors, typography, radii, shadows }) => ({
  selectedText: { ...typography.bodyStrong, color: colors.text },
  placeholder: { ...typography.body, color: colors.textMuted },
  chevron: { marginTop: -18 },
  list: {
    width: 328,
    maxHeight: '75%',
    overflow: 'hidden',
    paddingVertical: 8,
    borderRadius: radii.card,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
  },
  // At the top of the screen, the results stay above the keyboard.
  searchableList: { maxHeight: '48%', marginTop: 72, marginBottom: 'auto', paddingHorizontal: 8 },
  title: { paddingHorizontal: 18, paddingVertical: 10 },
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
    paddingHorizontal: 18,
    paddingVertical: 8,
  },
  itemLabel: { flex: 1 },
}));
