import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { DateField } from '../../../components';

export function EpisodeDateFields({ form: { control, getValues, setValue } }) {
  const startDate = useWatch({ control, name: 'startDate' });

  useEffect(() => {
    const endDate = getValues('endDate');
    if (endDate && endDate < startDate) setValue('endDate', startDate);
  }, [startDate, getValues, setValue]);

  return (
    <>
      <DateField control={control} name="startDate" label="First day off" />
      <DateField
        control={control}
        name="endDate"
        label="Last day off"
        placeholder="Not known yet"
        hint="Clear this if it isn't known yet."
        initialValue={startDate}
        minDate={startDate}
        isClearable
      />
    </>
  );
}
