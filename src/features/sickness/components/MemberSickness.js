import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import { useState } from 'react';
import {
  Button,
  IconTile,
  ListPlaceholder,
  ListRow,
  QueryView,
  RowGroup,
  SectionHeader,
} from '../../../components';
import { useProfile } from '../../session';
import { useEpisodesQuery } from '../hooks/sicknessQueries';
import { EpisodeRow } from './EpisodeRow';
import { RecordSicknessHeader } from './RecordSicknessHeader';

const INITIAL_ROW_COUNT = 3;
const ROW_COUNT_STEP = 20;

/** A section with a member's latest episodes. */
export function MemberSickness({ membershipId }) {
  const isOwn = useProfile().membership.id === membershipId;
  const episodesQuery = useEpisodesQuery({ membershipId });
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);

  function showMoreRows() {
    setRowCount(rowCount + ROW_COUNT_STEP);
    if (episodesQuery.hasNextPage) episodesQuery.fetchNextPage();
  }

  return (
    <>
      {isOwn ? <SectionHeader title="Sickness" /> : <RecordSicknessHeader membershipId={membershipId} />}
      <QueryView query={episodesQuery} placeholder={<ListPlaceholder rowCount={1} />}>
        {(episodes) => (
          <RowGroup>
            {episodes.slice(0, rowCount).map((episode) => (
              <EpisodeRow key={episode.id} episode={episode} />
            ))}
            {episodes.length === 0 && (
              <ListRow leading={<IconTile icon={HeartPulse} tone="success" />} title="No sickness recorded" />
            )}
            {episodes.length > rowCount && (
              <Button isCompact variant="text" label="Show earlier" onPress={showMoreRows} />
            )}
          </RowGroup>
        )}
      </QueryView>
    </>
  );
}
