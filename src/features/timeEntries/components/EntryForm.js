import Timer from 'lucide-react-native/icons/timer';
import { useForm, useWatch } from 'react-hook-form';
import {
  Banner,
  Columns,
  DateField,
  FormScreen,
  SectionHeader,
  SelectField,
  showToast,
  TextField,
  TimeField,
} from '../../../components';
import { formatHoursMinutes } from '../../../lib/numberFormats';
import { getFirstName, joinDetails } from '../../../lib/textFormats';
import { useToday } from '../../session';
import {
  useEntryPreviewQuery,
  useRequestAmendmentMutation,
  useSaveEntryMutation,
} from '../hooks/timeQueries';
import { formatBreakTotal, toTypedTimes } from '../lib/entryTimes';
import { BreakFields } from './BreakFields';

const isCompleteRange = ({ startTime, endTime }) => Boolean(startTime && endTime);

function getTitle({ entry, isRequest }) {
  if (entry) return isRequest ? 'Request amendment' : 'Edit times';
  return isRequest ? 'Missing hours' : 'Add entry';
}

function WorkedTimePreview({ typedTimes }) {
  const { data: times, error } = useEntryPreviewQuery(typedTimes);
  if (error?.status === 400) return <Banner tone="warning" message={error.message} />;
  if (!times) return null;
  return (
    <Banner
      icon={Timer}
      title={`${formatHoursMinutes(times.workedMinutes)} worked.`}
      message={joinDetails(
        formatBreakTotal(times),
        times.endTime < times.startTime && 'Finishes the next day',
      )}
    />
  );
}

/**
 * Sets the times of `entry`, or of a new entry when it is undefined.
 *
 * @param {object} props
 * @param {boolean} props.isRequest Sends the times for approval instead of saving them.
 * @param {{ id: string, name: string }[]} [props.branches] The choices for a new entry.
 */
export function EntryForm({ entry, isRequest, memberName, branches = [], initialValues, onSaved }) {
  const today = useToday();
  const form = useForm({
    defaultValues: { date: today, startTime: null, endTime: null, breaks: [], reason: '', ...initialValues },
  });
  const { control } = form;
  const typedTimes = toTypedTimes(useWatch({ control }));
  const requestMutation = useRequestAmendmentMutation();
  const saveMutation = useSaveEntryMutation();

  async function submitTimes(values) {
    if (isRequest) await requestMutation.mutateAsync({ ...values, timeEntryId: entry?.id });
    else await saveMutation.mutateAsync({ ...values, id: entry?.id });
    showToast(isRequest ? 'Sent to your manager' : 'Entry saved');
    onSaved();
  }

  return (
    <FormScreen
      form={form}
      title={getTitle({ entry, isRequest })}
      subtitle={isRequest ? undefined : memberName}
      submitLabel={isRequest ? 'Send request' : 'Save and approve'}
      notice={
        [typedTimes, ...typedTimes.breaks].every(isCompleteRange) && (
          <WorkedTimePreview typedTimes={typedTimes} />
        )
      }
      onSubmit={submitTimes}
    >
      {branches.length > 1 && (
        <SelectField
          control={control}
          name="branchId"
          label="Branch"
          requiredMessage="Choose a branch."
          options={branches.map(({ id, name }) => ({ value: id, label: name }))}
        />
      )}
      <DateField control={control} name="date" label="Date" maxDate={today} />
      <Columns>
        <TimeField control={control} name="startTime" label="Start" requiredMessage="Choose a time." />
        <TimeField
          control={control}
          name="endTime"
          label="Finish"
          initialValue="17:00"
          requiredMessage="Choose a time."
        />
      </Columns>
      <BreakFields form={form} />
      <SectionHeader title="What happened?" />
      <TextField
        multiline
        control={control}
        name="reason"
        label="Reason"
        placeholder={isRequest ? undefined : 'Optional'}
        hint={
          isRequest
            ? 'Your timesheet changes once a manager approves this.'
            : `${getFirstName(memberName)} will see this in the entry's history.`
        }
        requiredMessage={isRequest ? 'Tell your manager what happened.' : undefined}
      />
    </FormScreen>
  );
}
