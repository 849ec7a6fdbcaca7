import Send from 'lucide-react-native/icons/send';
import { getErrorMessage } from '../../../api/ApiError';
import { Banner, Button, ListPlaceholder, QueryView, Sheet } from '../../../components';
import { joinDetails } from '../../../lib/textFormats';
import { useDraftDiffQuery, usePublishRotaMutation } from '../hooks/draftQueries';
import { formatWeekRange } from '../lib/weekFormats';
import { PublishReview } from './PublishReview';

export function PublishSheet({ rotaWeek, branchName, shortfalls, onPublished, onClose }) {
  const diffQuery = useDraftDiffQuery(rotaWeek.id);
  const publishMutation = usePublishRotaMutation();

  function finishPublishing(result) {
    onClose();
    onPublished(result);
  }

  return (
    <Sheet
      title="Review and publish"
      subtitle={joinDetails(branchName, formatWeekRange(rotaWeek.weekStart))}
      onClose={onClose}
      footer={
        <>
          {publishMutation.error && <Banner tone="danger" message={getErrorMessage(publishMutation.error)} />}
          <Button
            icon={Send}
            label={rotaWeek.status === 'published' ? 'Publish changes' : 'Publish rota'}
            isDisabled={diffQuery.isPending}
            isLoading={publishMutation.isPending}
            onPress={() => publishMutation.mutate(rotaWeek.id, { onSuccess: finishPublishing })}
          />
        </>
      }
    >
      <QueryView query={diffQuery} placeholder={<ListPlaceholder rowCount={4} />}>
        {(diff) => <PublishReview diff={diff} days={rotaWeek.days} shortfalls={shortfalls} />}
      </QueryView>
    </Sheet>
  );
}
