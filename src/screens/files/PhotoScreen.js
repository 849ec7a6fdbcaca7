import { Placeholder, QueryView, Screen, TopBar } from '../../components';
import { useImageQuery, ZoomableImage } from '../../features/files';

export function PhotoScreen({ route }) {
  const { id, contentType, title = 'Photo' } = route.params;
  const imageQuery = useImageQuery({ id, contentType });

  return (
    <Screen isScrollable={false} topBar={<TopBar title={title} />}>
      <QueryView query={imageQuery} placeholder={<Placeholder height={480} radius={0} />}>
        {(uri) => <ZoomableImage uri={uri} label={title} />}
      </QueryView>
    </Screen>
  );
}
