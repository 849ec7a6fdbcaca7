import { useState } from 'react';
import {
  Banner,
  Button,
  ListRow,
  MemberAvatar,
  RowGroup,
  SectionHeader,
  showErrorToast,
  showToast,
  StatusLabel,
} from '../../../components';
import { formatTimeRange } from '../../../lib/dateFormats';
import { getFirstName, joinDetails } from '../../../lib/textFormats';
import { useAssignCoverMutation } from '../hooks/coverQueries';
import { toCoverTarget } from '../lib/coverTarget';
import { CoverTimesSheet } from './CoverTimesSheet';

const PAGE_SIZE = 8;

/** Who can cover the shift of `search`. `onTargetChange` receives the target after it is saved or its times change. */
export function CandidateList({ search, onTargetChange }) {
  const { shift, shiftId, status, candidates } = search;
  const assignMutation = useAssignCoverMutation();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const [isEditingTimes, setIsEditingTimes] = useState(false);
  if (status !== 'needed') return null;

  async function assignCandidate(candidate) {
    const savedSearch = await assignMutation.mutateAsync({
      ...toCoverTarget(search),
      membershipId: candidate.id,
    });
    showToast(`${getFirstName(candidate.name)} is on the rota for ${formatTimeRange(savedSearch.shift)}`);
    onTargetChange(toCoverTarget(savedSearch));
  }

  const renderCandidate = (candidate) => (
    <ListRow
      key={candidate.id}
      leading={<MemberAvatar name={candidate.name} />}
      title={candidate.name}
      titleAccessory={candidate.isOffered && <StatusLabel tone="info" label="Offered" />}
      subtitle={joinDetails(candidate.otherBranchName, candidate.reason)}
      subtitleColor={candidate.hasWarning ? 'warning' : 'textMuted'}
      action={
        <Button
          isCompact
          variant="tinted"
          label="Assign"
          aria-label={`Assign ${candidate.name}`}
          isDisabled={assignMutation.isPending}
          isLoading={assignMutation.isPending && assignMutation.variables.membershipId === candidate.id}
          onPress={() => assignCandidate(candidate).catch(showErrorToast)}
        />
      }
    />
  );

  return (
    <>
      <SectionHeader
        title={`Who can cover ${formatTimeRange(shift)}`}
        actionLabel={!shiftId && 'Edit times'}
        onActionPress={() => setIsEditingTimes(true)}
      />
      {candidates.length > 0 ? (
        <RowGroup>{candidates.slice(0, visibleCount).map(renderCandidate)}</RowGroup>
      ) : (
        <Banner
          tone="warning"
          title="Nobody is free."
          message="Everyone at your branches who can work this shift is away or already working."
        />
      )}
      {candidates.length > visibleCount && (
        <Button
          isCompact
          variant="text"
          label="Show more people"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
      {isEditingTimes && (
        <CoverTimesSheet
          shift={shift}
          onTargetChange={onTargetChange}
          onClose={() => setIsEditingTimes(false)}
        />
      )}
    </>
  );
}
