import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { AppText, FieldMessage, Touchable } from '../../../components';
import { WEEKDAYS } from '../../../lib/dateFormats';
import { createStyleHook, MIN_TOUCH_SIZE } from '../../../theme';

const LABEL = 'Working days';

/** The `workingWeekdays` field. Unlike `ChipsField`, it fits the whole week on one line. */
export function WorkingWeekdaysField({ control }) {
  const styles = useStyles();
  const { field, fieldState } = useController({
    control,
    name: 'workingWeekdays',
    rules: { required: 'Choose at least one day.' },
  });

  function renderWeekday({ value, name, label }) {
    const isSelected = field.value.includes(value);
    const toggledValue = isSelected
      ? field.value.filter((weekday) => weekday !== value)
      : [...field.value, value];
    return (
      <Touchable
        key={value}
        role="checkbox"
        aria-checked={isSelected}
        aria-label={name}
        onPress={() => field.onChange(toggledValue)}
        style={styles.target}
      >
        <View style={[styles.tile, isSelected && styles.selectedTile]}>
          <AppText variant="labelStrong" color={isSelected ? 'surface' : 'text'} maxFontSizeMultiplier={1.2}>
            {label}
          </AppText>
        </View>
      </Touchable>
    );
  }

  return (
    <View role="group" aria-label={LABEL}>
      <AppText variant="caption" color="textMuted" style={styles.label}>
        {LABEL}
      </AppText>
      <View style={styles.week}>{WEEKDAYS.map(renderWeekday)}</View>
      <FieldMessage error={fieldState.error} hint="Leave is counted on these days." />
    </View>
  );
}

const useStyles = createStyleHook(({ colors, radii }) => ({
  label: { margin: 4, marginTop: 0 },
  week: { flexDirection: 'row', marginHorizontal: -2 },
  target: { flex: 1, paddingHorizontal: 2 },
  tile: {
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.border,
  },
  selectedTile: { borderColor: colors.text, backgroundColor: colors.text },
}));
