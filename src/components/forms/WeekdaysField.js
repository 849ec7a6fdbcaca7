import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { WEEKDAYS } from '../../lib/dateFormats';
import { createStyleHook, MIN_TOUCH_SIZE } from '../../theme';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';
import { FieldMessage } from './FieldFrame';

/** A non-empty array of ISO weekdays. Unlike `ChipsField`, it fits the week on one line on the narrowest phone. */
export function WeekdaysField({ control, name, label, hint }) {
  const styles = useStyles();
  const {
    field: { value: weekdays, onChange },
    fieldState,
  } = useController({ control, name, rules: { required: 'Choose at least one day.' } });

  function renderToggle({ value, name: dayName, label: dayLabel }) {
    const isSelected = weekdays.includes(value);
    return (
      <Touchable
        key={value}
        role="checkbox"
        aria-label={dayName}
        aria-checked={isSelected}
        onPress={() =>
          onChange(isSelected ? weekdays.filter((weekday) => weekday !== value) : [...weekdays, value])
        }
        style={[styles.toggle, isSelected && styles.selectedToggle]}
      >
        <AppText variant="captionStrong" color={isSelected ? 'surface' : 'text'} maxFontSizeMultiplier={1.3}>
          {dayLabel}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View role="group" aria-label={label}>
      <AppText variant="caption" color="textMuted" style={styles.label}>
        {label}
      </AppText>
      <View style={styles.toggles}>{WEEKDAYS.map(renderToggle)}</View>
      <FieldMessage error={fieldState.error} hint={hint} />
    </View>
  );
}

const useStyles = createStyleHook(({ colors, radii }) => ({
  label: { marginHorizontal: 4, marginBottom: 4 },
  toggles: { flexDirection: 'row', justifyContent: 'space-between' },
  toggle: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
  },
  selectedToggle: { borderColor: colors.text, backgroundColor: colors.text },
}));
