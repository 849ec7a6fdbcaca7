import { useForm, useWatch } from 'react-hook-form';
import { Banner, ChipBar, FormSheet, showToast, TextField } from '../../../components';
import { formatDateWithYear } from '../../../lib/dateFormats';
import { joinDetails } from '../../../lib/textFormats';
import { useAdjustAllowanceMutation } from '../hooks/leaveQueries';
import { formatDays, formatLeaveYear } from '../lib/leaveFormats';
import { SegmentedField } from './SegmentedField';

// The sign is a separate field, because the decimal keypad on iOS has no minus key.
const SIGN_OPTIONS = [
  { value: '+', label: 'Add days' },
  { value: '-', label: 'Remove days' },
];
const REASON_OPTIONS = ['Carry-over', 'Time in lieu', 'Opening balance'].map((label) => ({
  value: label,
  label,
}));

export function AdjustAllowanceSheet({ balance, onClose }) {
  const { membershipId, memberName, leaveYear, suggestedAdjustment } = balance;
  const form = useForm({ defaultValues: { sign: '+', days: '', reason: '' } });
  const typedReason = useWatch({ control: form.control, name: 'reason' });
  const adjustMutation = useAdjustAllowanceMutation();

  function applySuggestion() {
    form.reset(
      { sign: '-', days: String(-suggestedAdjustment.days), reason: suggestedAdjustment.reason },
      { keepDefaultValues: true },
    );
  }

  async function saveAdjustment({ sign, days, reason }) {
    await adjustMutation.mutateAsync({
      membershipId,
      date: leaveYear.startDate,
      days: `${sign}${days.trim()}`,
      reason,
    });
    showToast('Allowance adjusted');
  }

  return (
    <FormSheet
      form={form}
      title="Adjust allowance"
      subtitle={joinDetails(memberName, formatLeaveYear(leaveYear))}
      submitLabel="Save adjustment"
      onSubmit={saveAdjustment}
      onClose={onClose}
    >
      {suggestedAdjustment && (
        <Banner
          title={`Contract starts ${formatDateWithYear(suggestedAdjustment.startDate)}.`}
          message={`The rest of that year comes to ${suggestedAdjustment.allowanceDays} of ${formatDays(balance.contractDays)}.`}
          actionLabel="Use this"
          onActionPress={applySuggestion}
        />
      )}
      <SegmentedField control={form.control} name="sign" options={SIGN_OPTIONS} />
      <TextField
        control={form.control}
        name="days"
        label="Days"
        inputMode="decimal"
        requiredMessage="Enter the number of days."
      />
      <TextField
        control={form.control}
        name="reason"
        label="Reason"
        maxLength={120}
        requiredMessage="Give a reason."
        returnKeyType="go"
      />
      <ChipBar
        options={REASON_OPTIONS}
        value={typedReason}
        onChange={(reason) => form.setValue('reason', reason, { shouldDirty: true, shouldValidate: true })}
      />
    </FormSheet>
  );
}
