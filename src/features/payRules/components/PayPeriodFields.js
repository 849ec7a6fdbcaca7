import { useWatch } from 'react-hook-form';
import { ChipsField, DateField, ListRow, RowGroup, SelectField, StatusLabel } from '../../../components';
import { usePayPeriodPreviewQuery } from '../hooks/payRuleQueries';
import { formatPayPeriod } from '../lib/payFormats';
import { MONTHLY, toPayPeriodRule } from '../lib/payRuleValues';

const FREQUENCY_OPTIONS = [
  { value: MONTHLY, label: 'Month' },
  { value: 1, label: 'Week' },
  { value: 2, label: '2 weeks' },
  { value: 4, label: '4 weeks' },
];

const ORDINAL_SUFFIXES = { 1: 'st', 2: 'nd', 3: 'rd', 21: 'st', 22: 'nd', 23: 'rd', 31: 'st' };
const START_DAY_OPTIONS = Array.from({ length: 31 }, (_, index) => ({
  value: index + 1,
  label: `${index + 1}${ORDINAL_SUFFIXES[index + 1] ?? 'th'} of the month`,
}));

const PREVIEW_LABELS = ['Last period', 'This period', 'Next period'];

export function PayPeriodFields({ control }) {
  const payPeriod = useWatch({ control, name: 'payPeriod' });
  const { data: periods } = usePayPeriodPreviewQuery(toPayPeriodRule(payPeriod));

  return (
    <>
      <ChipsField
        control={control}
        name="payPeriod.frequency"
        label="You pay every"
        options={FREQUENCY_OPTIONS}
      />
      {payPeriod.frequency === MONTHLY ? (
        <SelectField
          control={control}
          name="payPeriod.startDay"
          label="Starting on"
          options={START_DAY_OPTIONS}
        />
      ) : (
        <DateField control={control} name="payPeriod.anchorDate" label="First day of any pay period" />
      )}
      {periods && (
        <RowGroup>
          {periods.map((period, index) => (
            <ListRow
              key={PREVIEW_LABELS[index]}
              title={formatPayPeriod(period)}
              subtitle={PREVIEW_LABELS[index]}
              trailing={period.lockId && <StatusLabel label="Locked" />}
            />
          ))}
        </RowGroup>
      )}
    </>
  );
}
