import { View } from 'react-native';
import { AppText, IconTile, Touchable } from '../../../components';
import { formatRelativeDateTime } from '../../../lib/relativeDates';
import { createStyleHook } from '../../../theme';
import { useMarkNotificationReadMutation } from '../hooks/inboxQueries';
import { useOpenPath } from '../hooks/useOpenPath';
import { NOTIFICATION_KINDS } from '../lib/notificationKinds';

export function NotificationRow({ notification, today }) {
  const styles = useStyles();
  const openPath = useOpenPath();
  const markReadMutation = useMarkNotificationReadMutation();
  const { id, kind, title, body, path, isRead } = notification;
  const { icon, tone } = NOTIFICATION_KINDS[kind];
  const timeText = formatRelativeDateTime(notification, today);

  function openNotification() {
    if (!isRead) markReadMutation.mutate(id);
    openPath(path);
  }

  return (
    <Touchable
      aria-label={`${title}${isRead ? '' : ', unread'}. ${body} ${timeText}`}
      onPress={openNotification}
      style={styles.row}
    >
      <IconTile icon={icon} tone={tone} />
      <View style={styles.texts}>
        <AppText variant={isRead ? 'body' : 'bodyStrong'}>{title}</AppText>
        <AppText variant="caption" color={isRead ? 'textMuted' : 'text'} numberOfLines={3}>
          {body}
        </AppText>
        <AppText variant="label" color="textMuted" style={styles.time}>
          {timeText}
        </AppText>
      </View>
      <View style={[styles.marker, !isRead && styles.unreadMarker]} />
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors, radii }) => ({
  row: { flexDirection: 'row', gap: 12, padding: 14 },
  texts: { flex: 1, gap: 1 },
  time: { marginTop: 3 },
  marker: { width: 10, height: 10, marginTop: 6, borderRadius: radii.pill },
  unreadMarker: { backgroundColor: colors.primary },
}));
