import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useFieldArray } from 'react-hook-form';
import { Button, IconButton, SectionHeader, TextField } from '../../../components';

// The server's limits.
const MAX_ITEM_COUNT = 50;
const MAX_ITEM_LENGTH = 120;

export function ChecklistFields({ control }) {
  const { fields, append, remove } = useFieldArray({ control, name: 'checklist' });
  const canAppend = fields.length < MAX_ITEM_COUNT;
  const appendItem = () => append({ text: '' });

  return (
    <>
      <SectionHeader title="Checklist" detail="Optional" />
      {fields.map((field, index) => (
        <TextField
          key={field.id}
          control={control}
          name={`checklist.${index}.text`}
          label={`Item ${index + 1}`}
          maxLength={MAX_ITEM_LENGTH}
          returnKeyType="next"
          {...(canAppend && index === fields.length - 1 && { onSubmitEditing: appendItem })}
          accessory={
            <IconButton isPlain icon={X} label={`Remove item ${index + 1}`} onPress={() => remove(index)} />
          }
        />
      ))}
      {canAppend && <Button isCompact variant="tinted" icon={Plus} label="Add item" onPress={appendItem} />}
    </>
  );
}
