import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Columns, SelectField, TextField, TimeField } from '../../../components';
import { useRoleLabels } from '../hooks/shiftQueries';
import { RecentTimes } from './RecentTimes';
import { RoleLabelField } from './RoleLabelField';

const OPEN_SHIFT_ROW = { id: null, name: 'Open shift', isAssignable: true };

/** The fields that a shift and a pattern item share. `form` holds the result of `toShiftFormValues`. */
export function ShiftFields({ form, branchId, members, dayOptions, isNew, canReassign = true }) {
  const { control } = form;
  const { defaultValues } = form.formState;
  const roleLabels = useRoleLabels(branchId, members);
  const membershipId = useWatch({ control, name: 'membershipId' });

  const staffOptions = [OPEN_SHIFT_ROW, ...members]
    .filter(({ id, isAssignable }) => (canReassign && isAssignable) || id === defaultValues.membershipId)
    .map(({ id, name }) => ({ value: id, label: name }));
  const allowedDayOptions = dayOptions.filter(({ value }) => canReassign || value === defaultValues.weekday);
  const assignee = members.find(({ id }) => id === membershipId);

  return (
    <>
      <View style={styles.assignment}>
        <View style={styles.staff}>
          <SelectField control={control} name="membershipId" label="Staff" options={staffOptions} />
        </View>
        <View style={styles.day}>
          <SelectField control={control} name="weekday" label="Day" options={allowedDayOptions} />
        </View>
      </View>
      <RecentTimes form={form} branchId={branchId} />
      <Columns>
        <TimeField control={control} name="startTime" label="Start" />
        <TimeField control={control} name="endTime" label="End" />
        <TextField
          control={control}
          name="breakMin"
          label="Break (min)"
          inputMode="numeric"
          selectTextOnFocus
        />
      </Columns>
      <RoleLabelField
        form={form}
        labels={roleLabels}
        defaultLabel={isNew ? assignee?.roleLabel : undefined}
      />
    </>
  );
}

const styles = StyleSheet.create({
  assignment: { flexDirection: 'row', gap: 10 },
  staff: { flex: 8, minWidth: 0 },
  day: { flex: 7, minWidth: 0 },
});
