import Search from 'lucide-react-native/icons/search';
import { TextInput, View } from 'react-native';
import { createStyleHook, GUTTER, MIN_TOUCH_SIZE, useTheme } from '../../../theme';

export function MemberSearchBar({ value, onChange }) {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  return (
    <View style={styles.bar}>
      <Search size={18} color={colors.textMuted} />
      <TextInput
        autoFocus
        aria-label="Search by name or job"
        placeholder="Search by name or job"
        value={value}
        onChangeText={onChange}
        autoCorrect={false}
        returnKeyType="search"
        clearButtonMode="while-editing"
        keyboardAppearance={scheme}
        cursorColor={colors.primary}
        placeholderTextColor={colors.textMuted}
        style={styles.input}
      />
    </View>
  );
}

const useStyles = createStyleHook(({ colors, radii, typography }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginHorizontal: GUTTER,
    marginBottom: 8,
    paddingHorizontal: 16,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.primary,
    backgroundColor: colors.surface,
  },
  input: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    color: colors.text,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
  },
}));
