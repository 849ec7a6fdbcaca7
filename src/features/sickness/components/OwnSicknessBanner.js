import { useNavigation } from '@react-navigation/native';
import Thermometer from 'lucide-react-native/icons/thermometer';
import { Banner } from '../../../components';
import { useProfile, useToday } from '../../session';
import { useEpisodesQuery } from '../hooks/sicknessQueries';
import { formatEpisodeDates } from '../lib/sicknessFormats';

/** Links to the user's current episode, if they have one. */
export function OwnSicknessBanner() {
  const navigation = useNavigation();
  const today = useToday();
  const { data: episodes } = useEpisodesQuery({ membershipId: useProfile().membership.id });
  const episode = episodes?.find(
    ({ status, isFitNoteDue }) => status === 'open' || (status === 'ended' && isFitNoteDue),
  );
  if (!episode) return null;

  return (
    <Banner
      tone={episode.isFitNoteDue ? 'warning' : 'brand'}
      icon={Thermometer}
      title={episode.isFitNoteDue ? 'Please add a fit note.' : "You're marked as off sick."}
      message={formatEpisodeDates(episode, today)}
      actionLabel="View"
      onActionPress={() => navigation.navigate('SicknessEpisode', { id: episode.id })}
    />
  );
}
