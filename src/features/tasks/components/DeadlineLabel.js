import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StatusLabel } from '../../../components';
import { formatRelativeDateTime } from '../../../lib/relativeDates';
import { joinDetails } from '../../../lib/textFormats';
import { isTaskOverdue } from '../lib/taskFilters';

export function DeadlineLabel({ task, now }) {
  if (task.status === 'done') {
    return (
      <StatusLabel
        tone="success"
        icon={Check}
        label={joinDetails('Done', task.completion && formatRelativeDateTime(task.completion, now.date))}
      />
    );
  }
  const deadlineText = formatRelativeDateTime({ date: task.deadlineDate, time: task.deadlineTime }, now.date);
  if (isTaskOverdue(task, now))
    return <StatusLabel tone="danger" icon={TriangleAlert} label={joinDetails('Overdue', deadlineText)} />;
  return (
    <StatusLabel
      tone={task.deadlineDate === now.date ? 'brand' : 'neutral'}
      icon={Clock}
      label={deadlineText}
    />
  );
}
