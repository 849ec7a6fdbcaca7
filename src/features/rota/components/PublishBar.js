import Send from 'lucide-react-native/icons/send';
import { View } from 'react-native';
import { AppText, Button } from '../../../components';
import { formatCount } from '../../../lib/numberFormats';
import { createStyleHook, GUTTER } from '../../../theme';

export function PublishBar({ draft: { changeCount, notifiedCount }, onPress }) {
  const styles = useStyles();
  if (changeCount === 0) return null;

  return (
    <View style={styles.bar}>
      <View style={styles.texts}>
        <AppText variant="bodyStrong">{formatCount(changeCount, 'unpublished change')}</AppText>
        <AppText variant="caption" color="textMuted">
          {`${notifiedCount > 0 ? formatCount(notifiedCount, 'person', 'people') : 'Nobody'} will be notified`}
        </AppText>
      </View>
      <Button isCompact icon={Send} label="Publish" onPress={onPress} />
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: GUTTER,
    paddingVertical: 10,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  texts: { flex: 1 },
}));
