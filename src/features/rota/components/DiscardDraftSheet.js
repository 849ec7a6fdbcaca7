import { ConfirmSheet } from '../../../components';
import { formatCount } from '../../../lib/numberFormats';
import { useDiscardDraftMutation } from '../hooks/draftQueries';
import { formatWeekRange } from '../lib/weekFormats';

export function DiscardDraftSheet({ rotaWeek, onDiscarded, onClose }) {
  const discardMutation = useDiscardDraftMutation();
  const outcomeText =
    rotaWeek.status === 'published' ? 'goes back to what the team can see' : 'will be empty again';

  return (
    <ConfirmSheet
      isDestructive
      title={`Discard ${formatCount(rotaWeek.draft.changeCount, 'unpublished change')}?`}
      message={`The rota for ${formatWeekRange(rotaWeek.weekStart)} ${outcomeText}.`}
      confirmLabel="Discard"
      onConfirm={async () => onDiscarded(await discardMutation.mutateAsync(rotaWeek.id))}
      onClose={onClose}
    />
  );
}
