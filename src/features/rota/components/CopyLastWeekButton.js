import Copy from 'lucide-react-native/icons/copy';
import { IconButton, showErrorToast } from '../../../components';
import { useCopyLastWeekMutation } from '../hooks/draftQueries';

/** Disabled while `rotaWeek` is undefined. */
export function CopyLastWeekButton({ rotaWeek, onCopied }) {
  const copyMutation = useCopyLastWeekMutation();
  return (
    <IconButton
      icon={Copy}
      label="Copy last week"
      isDisabled={!rotaWeek}
      isLoading={copyMutation.isPending}
      onPress={() => copyMutation.mutate(rotaWeek.id, { onSuccess: onCopied, onError: showErrorToast })}
    />
  );
}
