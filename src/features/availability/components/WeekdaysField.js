import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { AppText, FieldMessage, Touchable } from '../../../components';
import { WEEKDAYS } from '../../../lib/dateFormats';
import { createStyleHook, MIN_TOUCH_SIZE } from '../../../theme';

/** The `weekdays` of a form, as seven toggles that fit one line on the narrowest phone. */
export function WeekdaysField({ control }) {
  const styles = useStyles();
  const {
    field: { value: weekdays, onChange },
    fieldState,
  } = useController({ control, name: 'weekdays' });

  function renderToggle({ value, name, label }) {
    const isSelected = weekdays.includes(value);
    return (
      <Touchable
        key={value}
        role="checkbox"
        aria-label={name}
        aria-checked={isSelected}
        onPress={() =>
          onChange(isSelected ? weekdays.filter((weekday) => weekday !== value) : [...weekdays, value])
        }
        style={[styles.toggle, isSelected && styles.selectedToggle]}
      >
        <AppText variant="captionStrong" color={isSelected ? 'surface' : 'text'} maxFontSizeMultiplier={1.3}>
          {label}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View role="group" aria-label="Days">
      <AppText variant="caption" color="textMuted" style={styles.label}>
        Days
      </AppText>
      <View style={styles.toggles}>{WEEKDAYS.map(renderToggle)}</View>
      <FieldMessage error={fieldState.error} />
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
