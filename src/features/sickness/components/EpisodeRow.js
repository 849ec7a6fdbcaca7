import { useNavigation } from '@react-navigation/native';
import { DateTile, ListRow, MemberAvatar, StatusLabel } from '../../../components';
import { formatCount } from '../../../lib/numberFormats';
import { joinDetails } from '../../../lib/textFormats';
import { useToday } from '../../session';
import { EPISODE_STATUS_LABELS, formatEpisodeDates, formatSickDays } from '../lib/sicknessFormats';

const FIT_NOTE_DUE_LABEL = { label: 'Fit note due', tone: 'warning' };

export function EpisodeRow({ episode, showsMember = false }) {
  const navigation = useNavigation();
  const datesText = formatEpisodeDates(episode, useToday());

  return (
    <ListRow
      leading={
        showsMember ? (
          <MemberAvatar name={episode.memberName} />
        ) : (
          <DateTile date={episode.startDate} showsMonth />
        )
      }
      title={showsMember ? episode.memberName : datesText}
      subtitle={
        showsMember ? joinDetails(datesText, formatCount(episode.days, 'day')) : formatSickDays(episode)
      }
      trailing={
        <StatusLabel
          {...(episode.isFitNoteDue ? FIT_NOTE_DUE_LABEL : EPISODE_STATUS_LABELS[episode.status])}
        />
      }
      onPress={() => navigation.navigate('SicknessEpisode', { id: episode.id })}
    />
  );
}
