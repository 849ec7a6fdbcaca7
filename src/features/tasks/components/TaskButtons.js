import Check from 'lucide-react-native/icons/check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { Button, ConfirmSheet, showToast } from '../../../components';
import { useDeleteTaskMutation } from '../hooks/taskQueries';
import { useTickMutation } from '../hooks/taskTicks';

export function TaskStatusButton({ task }) {
  const tickMutation = useTickMutation();
  const isDone = task.status === 'done';
  const toggleStatus = () => tickMutation.mutate({ taskId: task.id, done: !isDone });
  if (isDone)
    return <Button variant="secondary" icon={RotateCcw} label="Reopen task" onPress={toggleStatus} />;
  return <Button icon={Check} label="Mark as done" onPress={toggleStatus} />;
}

export function DeleteTaskButton({ task, onDeleted }) {
  const deleteMutation = useDeleteTaskMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  async function deleteTask() {
    await deleteMutation.mutateAsync(task.id);
    showToast('Task deleted');
    onDeleted();
  }

  return (
    <>
      <Button
        isCompact
        variant="danger"
        icon={Trash}
        label="Delete task"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title="Delete this task?"
          message={`“${task.title}” will be deleted for everyone.`}
          confirmLabel="Delete"
          onConfirm={deleteTask}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
