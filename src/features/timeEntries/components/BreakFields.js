import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useFieldArray } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Button, Columns, IconButton, SectionHeader, TimeField } from '../../../components';
import { suggestBreak } from '../lib/entryTimes';

export function BreakFields({ form }) {
  const { control } = form;
  const { fields, append, remove } = useFieldArray({ control, name: 'breaks' });

  return (
    <>
      <SectionHeader title="Breaks" detail="Unpaid" />
      {fields.map((field, index) => (
        <View key={field.id} style={styles.row}>
          <View style={styles.times}>
            <Columns>
              <TimeField
                control={control}
                name={`breaks.${index}.startTime`}
                label="Break start"
                initialValue="13:00"
                requiredMessage="Choose a time."
              />
              <TimeField
                control={control}
                name={`breaks.${index}.endTime`}
                label="Break end"
                initialValue="13:30"
                requiredMessage="Choose a time."
              />
            </Columns>
          </View>
          <View style={styles.removeButton}>
            <IconButton icon={X} label={`Remove break ${index + 1}`} onPress={() => remove(index)} />
          </View>
        </View>
      ))}
      <Button
        isCompact
        variant="tinted"
        icon={Plus}
        label="Add a break"
        onPress={() => append(suggestBreak(form.getValues()), { shouldFocus: false })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 10 },
  times: { flex: 1 },
  removeButton: { paddingTop: 7 },
});
