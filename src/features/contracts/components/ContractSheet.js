import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import {
  Button,
  Columns,
  ConfirmSheet,
  DateField,
  FormSheet,
  RowGroup,
  showToast,
  SwitchField,
  TextField,
  WeekdaysField,
} from '../../../components';
import { formatDateWithYear } from '../../../lib/dateFormats';
import { useDeleteContractMutation, useSaveContractMutation } from '../hooks/contractQueries';

function buildFormValues({
  startDate,
  hoursPerWeek,
  annualLeaveDays,
  hourlyRate,
  workingWeekdays = [1, 2, 3, 4, 5],
  worksBankHolidays = false,
}) {
  return {
    startDate,
    hoursPerWeek: String(hoursPerWeek ?? ''),
    annualLeaveDays: String(annualLeaveDays ?? ''),
    hourlyRate: hourlyRate?.toFixed(2) ?? '',
    workingWeekdays,
    worksBankHolidays,
  };
}

/** Corrects `contract`, or adds a version with its values when it has no `id`. */
export function ContractSheet({ member, contract, canEditRate, onClose }) {
  const form = useForm({ defaultValues: buildFormValues(contract) });
  const saveMutation = useSaveContractMutation(member.id);
  const deleteMutation = useDeleteContractMutation(member.id);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const { control } = form;

  async function saveContract({ hourlyRate, ...values }) {
    await saveMutation.mutateAsync({
      ...values,
      ...(canEditRate && { hourlyRate: hourlyRate.trim() || null }),
      id: contract.id,
    });
    showToast('Contract saved');
  }

  async function deleteContract() {
    await deleteMutation.mutateAsync(contract.id);
    showToast('Terms deleted');
    onClose();
  }

  return (
    <>
      <FormSheet
        form={form}
        title={contract.id ? 'Correct these terms' : 'New terms'}
        subtitle={member.name}
        submitLabel="Save contract"
        onSubmit={saveContract}
        onClose={onClose}
      >
        <DateField
          control={control}
          name="startDate"
          label="Starts on"
          hint={
            contract.id
              ? 'A correction applies from this date. For a pay rise or new hours, add new terms instead.'
              : 'Work before this date keeps its old terms.'
          }
        />
        <Columns>
          <TextField
            control={control}
            name="hoursPerWeek"
            label="Hours a week"
            requiredMessage="Enter the hours, or 0."
            inputMode="decimal"
          />
          <TextField
            control={control}
            name="annualLeaveDays"
            label="Leave days a year"
            requiredMessage="Enter the days."
            inputMode="decimal"
          />
        </Columns>
        {canEditRate && (
          <TextField
            control={control}
            name="hourlyRate"
            label="Hourly rate"
            placeholder="Optional"
            inputMode="decimal"
          />
        )}
        <WeekdaysField
          control={control}
          name="workingWeekdays"
          label="Working days"
          hint="Leave is counted on these days."
        />
        <RowGroup>
          <SwitchField
            control={control}
            name="worksBankHolidays"
            label="Works bank holidays"
            hint="Taking one off uses a day of leave."
          />
        </RowGroup>
        {contract.id && (
          <Button
            isCompact
            variant="danger"
            icon={Trash}
            label="Delete these terms"
            onPress={() => setIsConfirmingDelete(true)}
          />
        )}
      </FormSheet>
      {isConfirmingDelete && (
        <ConfirmSheet
          isDestructive
          title={`Delete the terms from ${formatDateWithYear(contract.startDate)}?`}
          message="Any earlier terms will apply instead. This can change pay, overtime and leave from that date."
          confirmLabel="Delete"
          onConfirm={deleteContract}
          onClose={() => setIsConfirmingDelete(false)}
        />
      )}
    </>
  );
}
