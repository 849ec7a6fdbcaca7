import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { ListRow } from '../ListRow';

/** A row of a `RowGroup` that sets a small integer. */
export function StepperField({ control, name, label, min = 0, max }) {
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <ListRow
      title={label}
      subtitle={fieldState.error?.message}
      subtitleColor="danger"
      action={
        <View style={styles.stepper}>
          <IconButton
            icon={Minus}
            label={`Decrease ${label}`}
            isDisabled={value <= min}
            onPress={() => onChange(value - 1)}
          />
          <AppText variant="heading" align="center" aria-live="polite" style={styles.value}>
            {value}
          </AppText>
          <IconButton
            icon={Plus}
            label={`Increase ${label}`}
            isDisabled={value >= max}
            onPress={() => onChange(value + 1)}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  value: { minWidth: 44 },
});
