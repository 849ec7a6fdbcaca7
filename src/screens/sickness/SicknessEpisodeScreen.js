import { ListPlaceholder, Placeholder, QueryView, Screen, TopBar } from '../../components';
import { DeleteEpisodeButton, EpisodeDetail, useEpisodeQuery } from '../../features/sickness';

export function SicknessEpisodeScreen({ navigation, route }) {
  const episodeQuery = useEpisodeQuery(route.params.id);

  return (
    <Screen
      isRefreshable
      topBar={
        <TopBar title="Sickness record">
          {episodeQuery.data?.canDelete && (
            <DeleteEpisodeButton episodeId={route.params.id} onDeleted={() => navigation.goBack()} />
          )}
        </TopBar>
      }
    >
      <QueryView
        query={episodeQuery}
        placeholder={
          <>
            <Placeholder height={196} />
            <ListPlaceholder rowCount={2} />
          </>
        }
      >
        {(episode) => <EpisodeDetail episode={episode} />}
      </QueryView>
    </Screen>
  );
}
