import { useNavigation } from '@react-navigation/native';
import CheckCheck from 'lucide-react-native/icons/check-check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { View } from 'react-native';
import {
  AppText,
  Card,
  ConfirmSheet,
  IconButton,
  MemberAvatar,
  showToast,
  StatusLabel,
  Touchable,
} from '../../../components';
import { formatRelativeDateTime } from '../../../lib/relativeDates';
import { joinDetails } from '../../../lib/textFormats';
import { createStyleHook, MIN_TOUCH_SIZE, useTheme } from '../../../theme';
import { useDeleteAnnouncementMutation } from '../hooks/announcementQueries';

function describeReceipts({ readCount, recipientCount }) {
  if (recipientCount === 0) return { text: 'Nobody to read it yet', tone: 'neutral' };
  return {
    text: `Read by ${readCount} of ${recipientCount}`,
    tone: readCount === recipientCount ? 'success' : 'brand',
  };
}

function ManagerFooter({ announcement }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const deleteMutation = useDeleteAnnouncementMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const { text, tone } = describeReceipts(announcement.receiptCounts);
  const iconColor = useTheme().tones[tone].foreground;

  async function deleteAnnouncement() {
    await deleteMutation.mutateAsync(announcement.id);
    showToast('Announcement deleted');
  }

  return (
    <View style={styles.footer}>
      <Touchable
        onPress={() => navigation.navigate('ReadReceipts', { id: announcement.id })}
        style={styles.receipts}
      >
        <CheckCheck size={18} color={iconColor} />
        <AppText variant="captionStrong" color={tone}>
          {text}
        </AppText>
        <ChevronRight size={14} color={iconColor} />
      </Touchable>
      {announcement.canDelete && (
        <IconButton isPlain icon={Trash} label="Delete announcement" onPress={() => setIsConfirming(true)} />
      )}
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title="Delete this announcement?"
          message="It will disappear from everyone's feed, with its read receipts."
          confirmLabel="Delete"
          onConfirm={deleteAnnouncement}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </View>
  );
}

export function AnnouncementCard({ announcement, today }) {
  const styles = useStyles();
  // The label stays for this visit, although viewing the card marks it as read.
  const [wasUnread] = useState(announcement.isUnread);

  return (
    <Card>
      <View style={styles.header}>
        <MemberAvatar name={announcement.authorName} />
        <View style={styles.texts}>
          <AppText variant="bodyStrong" numberOfLines={1}>
            {announcement.authorName}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {joinDetails(formatRelativeDateTime(announcement, today), announcement.branchName ?? 'Everyone')}
          </AppText>
        </View>
        {wasUnread && <StatusLabel tone="brand" label="New" />}
      </View>
      <AppText selectable>{announcement.body}</AppText>
      {announcement.receiptCounts && <ManagerFooter announcement={announcement} />}
    </Card>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  header: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  texts: { flex: 1 },
  footer: {
    flexDirection: 'row',
    marginBottom: -12,
    paddingTop: 4,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  receipts: { flex: 1, minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: 6 },
}));
