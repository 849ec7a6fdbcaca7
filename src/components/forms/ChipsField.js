import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../AppText';
import { Chip } from '../Chip';
import { FieldMessage } from './FieldFrame';

/** A choice from a few `options` (`{ value, label }`). With `isMultiple` the value is an array. */
export function ChipsField({ control, name, label, hint, requiredMessage, options, isMultiple = false }) {
  const { field, fieldState } = useController({ control, name, rules: { required: requiredMessage } });
  const isSelected = (value) => (isMultiple ? field.value.includes(value) : field.value === value);

  function selectValue(value) {
    if (!isMultiple) field.onChange(value);
    else if (isSelected(value))
      field.onChange(field.value.filter((selectedValue) => selectedValue !== value));
    else field.onChange([...field.value, value]);
  }

  return (
    <View role="group" aria-label={label}>
      <AppText variant="caption" color="textMuted" style={styles.label}>
        {label}
      </AppText>
      <View style={styles.chips}>
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            role={isMultiple ? 'checkbox' : 'radio'}
            label={option.label}
            isSelected={isSelected(option.value)}
            onPress={() => selectValue(option.value)}
          />
        ))}
      </View>
      <FieldMessage error={fieldState.error} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  label: { marginHorizontal: 4, marginBottom: 2 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
});
