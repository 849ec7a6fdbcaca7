import { useForm, useWatch } from 'react-hook-form';
import {
  Columns,
  DateField,
  FormScreen,
  SelectField,
  showToast,
  TextField,
  TimeField,
} from '../../../components';
import { addDays } from '../../../lib/dates';
import { useBranchOptions } from '../../branches';
import { useMembersQuery } from '../../members';
import { useCurrentTime, useHasPermission, useProfile } from '../../session';
import { useSaveTaskMutation } from '../hooks/taskQueries';
import { ChecklistFields } from './ChecklistFields';

const DEFAULT_DEADLINE_TIME = '17:00';

function OwnerField({ control, task }) {
  const { membership } = useProfile();
  const { data: members = [], isLoadingError } = useMembersQuery();
  const branchId = useWatch({ control, name: 'branchId' });
  const ownerId = useWatch({ control, name: 'ownerId' });

  const colleagues = members.filter(
    ({ id, branchIds }) => id !== membership.id && (id === ownerId || branchIds.includes(branchId)),
  );
  const options = [
    { value: membership.id, label: 'Me' },
    ...colleagues.map(({ id, name }) => ({ value: id, label: name })),
    ...(task?.hasOwnerLeft ? [{ value: task.ownerId, label: `${task.ownerName} (has left)` }] : []),
  ];
  return (
    <SelectField
      control={control}
      name="ownerId"
      label="Task owner"
      hint={isLoadingError ? "The list of colleagues didn't load." : undefined}
      options={options}
    />
  );
}

function buildFormValues({
  title = '',
  branchId,
  ownerId,
  deadlineDate,
  deadlineTime = DEFAULT_DEADLINE_TIME,
  checklist = [],
}) {
  return {
    title,
    branchId,
    ownerId,
    deadlineDate,
    deadlineTime,
    checklist: checklist.map(({ id, text }) => ({ id, text })),
  };
}

/** Edits `task`, or creates one at `initialBranchId` when it is undefined. */
export function TaskForm({ task, initialBranchId, onSaved }) {
  const { membership } = useProfile();
  const now = useCurrentTime();
  const branchOptions = useBranchOptions();
  const canAssign = useHasPermission('rota.edit');
  const newTask = {
    branchId: initialBranchId ?? branchOptions[0]?.value,
    ownerId: membership.id,
    deadlineDate: addDays(now.date, now.time < DEFAULT_DEADLINE_TIME ? 0 : 1),
  };
  const form = useForm({ defaultValues: buildFormValues(task ?? newTask) });
  const saveMutation = useSaveTaskMutation();
  const { control } = form;

  async function saveTask(values) {
    const savedTask = await saveMutation.mutateAsync({
      ...values,
      id: task?.id,
      checklist: values.checklist.filter(({ text }) => text.trim()),
    });
    showToast('Task saved');
    onSaved(savedTask);
  }

  return (
    <FormScreen
      form={form}
      title={task ? 'Edit task' : 'New task'}
      submitLabel="Save task"
      onSubmit={saveTask}
    >
      <TextField
        control={control}
        name="title"
        label="What needs doing"
        requiredMessage="Give the task a title."
      />
      {branchOptions.length > 1 && (
        <SelectField control={control} name="branchId" label="Branch" options={branchOptions} />
      )}
      {canAssign && <OwnerField control={control} task={task} />}
      <Columns>
        <DateField control={control} name="deadlineDate" label="Due on" />
        <TimeField control={control} name="deadlineTime" label="Due by" />
      </Columns>
      <ChecklistFields control={control} />
    </FormScreen>
  );
}
