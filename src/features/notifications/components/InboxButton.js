import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import { IconButton } from '../../../components';
import { useUnreadCountQuery } from '../hooks/inboxQueries';

export function InboxButton() {
  const navigation = useNavigation();
  const { data: unreadCount } = useUnreadCountQuery();

  return (
    <IconButton
      icon={Bell}
      label={unreadCount ? `Inbox, ${unreadCount} unread` : 'Inbox'}
      badgeCount={unreadCount}
      onPress={() => navigation.navigate('Inbox')}
    />
  );
}
