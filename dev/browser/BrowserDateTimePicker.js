import { useState } from 'react';
import { Button, Sheet } from '../../src/components';
import { useTheme } from '../../src/theme';

export function BrowserDateTimePicker({ mode, title, value, minDate, maxDate, onConfirm, onClose }) {
  const { colors, typography, scheme } = useTheme();
  const [selectedValue, setSelectedValue] = useState(value);

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button label="Done" isDisabled={!selectedValue} onPress={() => onConfirm(selectedValue)} />}
    >
      <input
        type={mode}
        aria-label="Picker value"
        defaultValue={value}
        min={minDate}
        max={maxDate}
        onChange={(event) => setSelectedValue(event.target.value)}
        style={{
          fontFamily: typography.title.fontFamily,
          fontSize: typography.title.fontSize,
          color: colors.text,
          background: colors.surfaceMuted,
          colorScheme: scheme,
          border: 0,
          borderRadius: 14,
          padding: 16,
        }}
      />
    </Sheet>
  );
}
