import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { formatDateWithYear } from '../../lib/dateFormats';
import { useServices } from '../../services/ServicesContext';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { Touchable } from '../Touchable';
import { FIELD_CONTROL_STYLE, FieldFrame } from './FieldFrame';

/** Looks like a field, shows `text`, and opens a picker through `onPress`. */
function PickerButton({ label, text, placeholder = 'Choose', onPress, ...frameProps }) {
  return (
    <FieldFrame label={label} {...frameProps}>
      <Touchable
        aria-label={`${label}, ${text || placeholder}`}
        onPress={onPress}
        style={FIELD_CONTROL_STYLE}
      >
        <AppText variant={text ? 'bodyStrong' : 'body'} color={text ? 'text' : 'textMuted'}>
          {text || placeholder}
        </AppText>
      </Touchable>
    </FieldFrame>
  );
}

function PickerField({
  control,
  name,
  label,
  hint,
  requiredMessage,
  placeholder,
  isClearable,
  initialValue,
  formatValue,
  ...pickerProps
}) {
  const { DateTimePicker } = useServices();
  const { field, fieldState } = useController({ control, name, rules: { required: requiredMessage } });
  const [isOpen, setIsOpen] = useState(false);
  const canClear = isClearable && Boolean(field.value);

  function confirmValue(value) {
    field.onChange(value);
    setIsOpen(false);
  }

  return (
    <>
      <PickerButton
        label={label}
        text={field.value && formatValue(field.value)}
        placeholder={placeholder}
        hint={hint}
        error={fieldState.error}
        accessory={
          canClear && (
            <IconButton isPlain icon={X} label={`Clear ${label}`} onPress={() => field.onChange(null)} />
          )
        }
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateTimePicker
          {...pickerProps}
          title={label}
          value={field.value || initialValue}
          onConfirm={confirmValue}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

/** A `YYYY-MM-DD` value. A field that can be null needs `initialValue`, where its picker opens. */
export function DateField(fieldProps) {
  return <PickerField mode="date" formatValue={formatDateWithYear} {...fieldProps} />;
}

/** An `HH:mm` value. */
export function TimeField(fieldProps) {
  return <PickerField mode="time" formatValue={String} initialValue="09:00" {...fieldProps} />;
}
