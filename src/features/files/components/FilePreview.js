import { Image } from 'expo-image';
import { getErrorMessage } from '../../../api/ApiError';
import { Banner, Placeholder, QueryView, RowGroup, Touchable } from '../../../components';
import { createStyleHook } from '../../../theme';
import { useImageQuery } from '../hooks/useImageQuery';
import { useOpenFile } from '../hooks/useOpenFile';
import { isImageType } from '../lib/images';
import { FileRow } from './FileRow';

const PREVIEW_HEIGHT = 260;

function ImagePreview({ file, title }) {
  const styles = useStyles();
  const imageQuery = useImageQuery(file);
  const { openFile } = useOpenFile(file, title);

  if (imageQuery.isError) {
    return (
      <Banner
        tone="warning"
        title="The photo didn't load."
        message={getErrorMessage(imageQuery.error)}
        actionLabel="Retry"
        onActionPress={() => imageQuery.refetch()}
      />
    );
  }
  return (
    <QueryView query={imageQuery} placeholder={<Placeholder height={PREVIEW_HEIGHT} />}>
      {(uri) => (
        <Touchable aria-label={`Open ${title}`} onPress={openFile}>
          <Image source={{ uri }} cachePolicy="none" contentFit="cover" style={styles.image} />
        </Touchable>
      )}
    </QueryView>
  );
}

/** Shows a photo inline, and a PDF as a row. Pressing either opens it. */
export function FilePreview({ file, title }) {
  if (isImageType(file.contentType)) return <ImagePreview file={file} title={title} />;
  return (
    <RowGroup>
      <FileRow file={file} />
    </RowGroup>
  );
}

const useStyles = createStyleHook(({ colors, radii }) => ({
  image: { height: PREVIEW_HEIGHT, borderRadius: radii.card, backgroundColor: colors.surfaceMuted },
}));
