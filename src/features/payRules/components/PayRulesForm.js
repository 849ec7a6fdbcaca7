import { useForm } from 'react-hook-form';
import { Banner, FormScreen, SectionHeader, showToast, TextField } from '../../../components';
import { useToday } from '../../session';
import { useSavePayRulesMutation } from '../hooks/payRuleQueries';
import { buildFormValues, toPayPeriodRule } from '../lib/payRuleValues';
import { PayPeriodFields } from './PayPeriodFields';

export function PayRulesForm({ title, rules, onSaved }) {
  const form = useForm({ defaultValues: buildFormValues(rules, useToday()) });
  const saveMutation = useSavePayRulesMutation();
  const { control } = form;

  async function saveRules(values) {
    await saveMutation.mutateAsync({ ...values, payPeriod: toPayPeriodRule(values.payPeriod) });
    showToast('Pay rules saved');
    onSaved();
  }

  return (
    <FormScreen form={form} title={title} submitLabel="Save rules" onSubmit={saveRules}>
      <Banner message="Changes apply to every pay period that isn't locked. Lock the ones you've already paid first." />
      <SectionHeader title="Overtime" />
      <TextField
        control={control}
        name="weeklyThresholdHours"
        label="After this many hours in a week"
        placeholder="Each person's contract hours"
        hint="Weeks run Monday to Sunday. Enter 0 for no weekly overtime."
        keyboardType="decimal-pad"
      />
      <TextField
        control={control}
        name="dailyThresholdHours"
        label="After this many hours in a day"
        placeholder="No daily overtime"
        keyboardType="decimal-pad"
      />
      <TextField
        control={control}
        name="overtimeMultiplier"
        label="Paid at this many times the hourly rate"
        hint="1 is the usual rate, and 1.5 is time and a half."
        requiredMessage="Enter 1 to pay the usual rate."
        keyboardType="decimal-pad"
      />
      <SectionHeader title="Pay period" />
      <PayPeriodFields control={control} />
    </FormScreen>
  );
}
