import { View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { createStyleHook, GUTTER, MIN_TOUCH_SIZE } from '../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

export function Chip({ label, isSelected, role = 'radio', ...touchableProps }) {
  const styles = useStyles();
  return (
    <Touchable role={role} aria-checked={isSelected} style={styles.target} {...touchableProps}>
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        <AppText variant="captionStrong" color={isSelected ? 'surface' : 'text'} numberOfLines={1}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

/** One choice from `options` (`{ value, label }`), in a line that scrolls to the edges of the screen. */
export function ChipBar({ options, value, onChange }) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.barContent}
    >
      {options.map((option) => (
        <Chip
          key={option.value}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ScrollView>
  );
}

const useStyles = createStyleHook(({ colors, radii }) => ({
  target: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, flexShrink: 1, justifyContent: 'center' },
  chip: {
    minHeight: 38,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 13,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedChip: { borderColor: colors.text, backgroundColor: colors.text },
  bar: { flexGrow: 0, flexShrink: 0, marginHorizontal: -GUTTER },
  barContent: { gap: 8, paddingHorizontal: GUTTER },
}));
