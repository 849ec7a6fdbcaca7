import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useEffect, useEffectEvent, useState } from 'react';
import { useFormState } from 'react-hook-form';
import { IconButton, OptionSheet, TextField } from '../../../components';

/** A role label, typed or picked from `labels`. It follows `defaultLabel` until the user changes it. */
export function RoleLabelField({ form, labels, defaultLabel }) {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { dirtyFields } = useFormState({ control: form.control, name: 'label' });

  const applyDefaultLabel = useEffectEvent((defaultValue) => {
    if (defaultValue && !dirtyFields.label) form.resetField('label', { defaultValue });
  });
  useEffect(() => applyDefaultLabel(defaultLabel), [defaultLabel]);

  return (
    <>
      <TextField
        control={form.control}
        name="label"
        label="Role"
        placeholder="Optional"
        autoCapitalize="sentences"
        accessory={
          labels.length > 0 && (
            <IconButton
              isPlain
              icon={ChevronDown}
              label="Choose a role"
              onPress={() => setIsPickerOpen(true)}
            />
          )
        }
      />
      {isPickerOpen && (
        <OptionSheet
          title="Choose a role"
          options={labels.map((label) => ({ value: label, label }))}
          value={form.getValues('label')}
          onSelect={(label) => form.setValue('label', label, { shouldDirty: true })}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
