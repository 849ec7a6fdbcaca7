import { useForm } from 'react-hook-form';
import { FormSheet, RowGroup, StepperField } from '../../../components';
import { WEEKDAYS } from '../../../lib/dateFormats';
import { useSaveMinCoverMutation } from '../hooks/branchQueries';

export function MinCoverSheet({ branch, onClose }) {
  // Fields are named by weekday name, because react-hook-form treats a numeric key as an array index.
  const form = useForm({
    defaultValues: Object.fromEntries(WEEKDAYS.map(({ name, value }) => [name, branch.minCover[value] ?? 0])),
  });
  const saveMutation = useSaveMinCoverMutation();

  function saveMinCover(countsByName) {
    const minCover = Object.fromEntries(WEEKDAYS.map(({ name, value }) => [value, countsByName[name]]));
    return saveMutation.mutateAsync({ id: branch.id, minCover });
  }

  return (
    <FormSheet
      form={form}
      title="Required cover"
      subtitle={`People needed each day at ${branch.name}`}
      submitLabel="Save cover"
      onSubmit={saveMinCover}
      onClose={onClose}
    >
      <RowGroup>
        {WEEKDAYS.map(({ name }) => (
          <StepperField key={name} control={form.control} name={name} label={name} />
        ))}
      </RowGroup>
    </FormSheet>
  );
}
