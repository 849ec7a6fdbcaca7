import { Image } from 'expo-image';
import FileText from 'lucide-react-native/icons/file-text';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { AppText, Card, IconButton, IconTile } from '../../../components';
import { createStyleHook } from '../../../theme';

const THUMBNAIL_SIZE = 72;

const STATUS_LABELS = {
  uploading: { text: 'Uploading…', color: 'textMuted' },
  failed: { text: 'Not uploaded', color: 'danger' },
  uploaded: { text: 'Uploaded', color: 'success' },
};

/** @param {{ status: 'uploading' | 'failed' | 'uploaded', progress: number }} props `progress` is from 0 to 1. */
export function UploadCard({ name, imageUri, status, progress, onRemove }) {
  const styles = useStyles();
  const { text, color } = STATUS_LABELS[status];
  const percentage = Math.round(progress * 100);

  return (
    <Card style={styles.card}>
      {imageUri ? (
        <Image source={{ uri: imageUri }} cachePolicy="none" style={styles.thumbnail} />
      ) : (
        <IconTile icon={FileText} tone="violet" size={THUMBNAIL_SIZE} />
      )}
      <View style={styles.texts}>
        <AppText variant="bodyStrong" numberOfLines={1} ellipsizeMode="middle">
          {name}
        </AppText>
        <AppText variant="caption" color={color} aria-live="polite">
          {text}
        </AppText>
        {status === 'uploading' && (
          <View
            accessible
            role="progressbar"
            aria-label="Upload"
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percentage}
            style={styles.track}
          >
            <View style={[styles.bar, { width: `${percentage}%` }]} />
          </View>
        )}
      </View>
      <IconButton icon={X} label={`Remove ${name}`} onPress={onRemove} />
    </Card>
  );
}

const useStyles = createStyleHook(({ colors, radii }) => ({
  card: { flexDirection: 'row', alignItems: 'center', padding: 12 },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    borderRadius: radii.tile,
    backgroundColor: colors.surfaceMuted,
  },
  texts: { flex: 1 },
  track: { marginTop: 6, borderRadius: radii.pill, backgroundColor: colors.surfaceMuted },
  bar: { height: 6, borderRadius: radii.pill, backgroundColor: colors.progress },
}));
