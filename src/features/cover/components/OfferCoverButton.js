import Send from 'lucide-react-native/icons/send';
import { Button, showErrorToast, showToast } from '../../../components';
import { formatCount } from '../../../lib/numberFormats';
import { useOfferCoverMutation } from '../hooks/coverQueries';
import { toCoverTarget } from '../lib/coverTarget';

export function OfferCoverButton({ search, variant, onTargetChange }) {
  const offerMutation = useOfferCoverMutation();
  const recipientText = formatCount(search.recipientCount, 'person', 'people');

  async function offerShift() {
    const savedSearch = await offerMutation.mutateAsync(toCoverTarget(search));
    showToast(`Offered to ${recipientText}`);
    onTargetChange(toCoverTarget(savedSearch));
  }

  return (
    <Button
      variant={variant}
      icon={Send}
      label={`Offer to ${recipientText}`}
      isLoading={offerMutation.isPending}
      onPress={() => offerShift().catch(showErrorToast)}
    />
  );
}
