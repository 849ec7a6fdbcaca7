import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import {
  Button,
  ChipBar,
  ConfirmSheet,
  FormSheet,
  RowGroup,
  showToast,
  StepperField,
  TextField,
  WeekdaysField,
} from '../../../components';
import { DailyWindowFields } from '../../availability';
import { useDeleteCoverRuleMutation, useSaveCoverRuleMutation } from '../hooks/coverRuleQueries';

const NEW_RULE_VALUES = {
  weekdays: [1, 2, 3, 4, 5],
  startTime: '09:00',
  endTime: '17:00',
  label: '',
  minCount: 1,
};

/** `rule` has only `branchId` for a new rule. `roleLabels` are suggestions. */
export function CoverRuleSheet({ rule, roleLabels, onClose }) {
  const form = useForm({ defaultValues: { ...NEW_RULE_VALUES, ...rule } });
  const { control } = form;
  const label = useWatch({ control, name: 'label' });
  const saveMutation = useSaveCoverRuleMutation();
  const deleteMutation = useDeleteCoverRuleMutation();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  async function deleteRule() {
    await deleteMutation.mutateAsync(rule);
    showToast('Rule deleted');
    onClose();
  }

  return (
    <>
      <FormSheet
        form={form}
        title={rule.id ? 'Cover rule' : 'New cover rule'}
        submitLabel="Save rule"
        onSubmit={saveMutation.mutateAsync}
        onClose={onClose}
      >
        <TextField
          control={control}
          name="label"
          label="Role"
          placeholder="Any role"
          autoCapitalize="sentences"
        />
        {roleLabels.length > 0 && (
          <ChipBar
            options={['', ...roleLabels].map((value) => ({ value, label: value || 'Any role' }))}
            value={label}
            onChange={(value) => form.setValue('label', value, { shouldDirty: true })}
          />
        )}
        <RowGroup>
          <StepperField control={control} name="minCount" label="People needed" min={1} />
        </RowGroup>
        <WeekdaysField control={control} name="weekdays" label="Days" />
        <DailyWindowFields control={control} />
        {rule.id && (
          <Button
            isCompact
            variant="danger"
            label="Delete rule"
            onPress={() => setIsConfirmingDelete(true)}
          />
        )}
      </FormSheet>
      {isConfirmingDelete && (
        <ConfirmSheet
          isDestructive
          title="Delete this rule?"
          message="The rota will no longer be checked against it."
          confirmLabel="Delete"
          onConfirm={deleteRule}
          onClose={() => setIsConfirmingDelete(false)}
        />
      )}
    </>
  );
}
