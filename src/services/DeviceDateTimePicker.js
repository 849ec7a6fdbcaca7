import NativeDateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Button, Sheet } from '../components';
import { useTheme } from '../theme';

// The native pickers take a `Date` in the phone's time zone. A time uses a date with no clock change.
const toPickerDate = (mode, value) =>
  dayjs(mode === 'time' ? `2001-01-15T${value}` : `${value}T12:00`).toDate();
const fromPickerDate = (mode, pickerDate) =>
  dayjs(pickerDate).format(mode === 'time' ? 'HH:mm' : 'YYYY-MM-DD');

function buildPickerOptions({ mode, value, minDate, maxDate }) {
  return {
    mode,
    value: toPickerDate(mode, value),
    minimumDate: minDate ? dayjs(minDate).startOf('day').toDate() : undefined,
    maximumDate: maxDate ? dayjs(maxDate).endOf('day').toDate() : undefined,
  };
}

function AndroidPicker({ onConfirm, onClose, ...options }) {
  const { mode } = options;
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...buildPickerOptions(options),
      is24Hour: true,
      onValueChange: (_event, pickerDate) => onConfirm(fromPickerDate(mode, pickerDate)),
      onDismiss: onClose,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
}

function IosPicker({ title, onConfirm, onClose, ...options }) {
  const { colors, scheme } = useTheme();
  const [value, setValue] = useState(options.value);

  return (
    <Sheet
      title={title}
      onClose={onClose}
      isDraggable={false}
      footer={<Button label="Done" onPress={() => onConfirm(value)} />}
    >
      <NativeDateTimePicker
        {...buildPickerOptions({ ...options, value })}
        display={options.mode === 'time' ? 'spinner' : 'inline'}
        locale="en-GB"
        themeVariant={scheme}
        accentColor={colors.primary}
        style={styles.picker}
        onValueChange={(_event, pickerDate) => setValue(fromPickerDate(options.mode, pickerDate))}
      />
    </Sheet>
  );
}

/**
 * Opens when mounted. Props: `mode` (`date` or `time`), `title`, `value` (`YYYY-MM-DD` or `HH:mm`),
 * `minDate`, `maxDate`, `onConfirm(value)` and `onClose()`.
 */
export const DeviceDateTimePicker = Platform.OS === 'android' ? AndroidPicker : IosPicker;

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
