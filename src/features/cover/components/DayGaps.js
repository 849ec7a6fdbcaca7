import { ListPlaceholder, QueryFallback, QueryView } from '../../../components';
import { useGapSelection } from '../hooks/useGapSelection';
import { CandidateList } from './CandidateList';
import { GapPicker } from './GapPicker';
import { OfferCoverButton } from './OfferCoverButton';

/** The gaps of a day, with who can cover the selected one. */
export function DayGaps({ branchId, date }) {
  const { gapsQuery, searchQuery, hasTarget, setTarget, pickerProps } = useGapSelection({ branchId, date });
  if (!hasTarget) return gapsQuery.isError && <QueryFallback query={gapsQuery} />;

  return (
    <>
      <GapPicker {...pickerProps} />
      <QueryView query={searchQuery} placeholder={<ListPlaceholder rowCount={3} />}>
        {(search) => (
          <>
            <CandidateList search={search} onTargetChange={setTarget} />
            {search.canOffer && (
              <OfferCoverButton variant="secondary" search={search} onTargetChange={setTarget} />
            )}
          </>
        )}
      </QueryView>
    </>
  );
}
