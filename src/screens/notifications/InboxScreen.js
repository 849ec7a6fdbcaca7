import Bell from 'lucide-react-native/icons/bell';
import Settings from 'lucide-react-native/icons/settings-2';
import {
  CardList,
  EmptyState,
  IconButton,
  Screen,
  SectionHeader,
  showErrorToast,
  TopBar,
} from '../../components';
import {
  NotificationRow,
  useInboxQuery,
  useMarkInboxReadMutation,
  useUnreadCountQuery,
} from '../../features/notifications';
import { useToday } from '../../features/session';

export function InboxScreen({ navigation }) {
  const today = useToday();
  const inboxQuery = useInboxQuery();
  const { data: unreadCount } = useUnreadCountQuery();
  const markReadMutation = useMarkInboxReadMutation();

  return (
    <Screen
      isScrollable={false}
      topBar={
        <TopBar title="Inbox">
          <IconButton
            icon={Settings}
            label="Notification settings"
            onPress={() => navigation.navigate('NotificationSettings')}
          />
        </TopBar>
      }
    >
      <CardList
        query={inboxQuery}
        header={
          unreadCount > 0 && (
            <SectionHeader
              title={`${unreadCount} unread`}
              actionLabel="Mark all read"
              onActionPress={() => markReadMutation.mutate(undefined, { onError: showErrorToast })}
            />
          )
        }
        renderItem={(notification) => <NotificationRow notification={notification} today={today} />}
        empty={
          <EmptyState
            icon={Bell}
            title="Nothing here yet"
            message="Rota changes, requests and decisions will arrive here."
          />
        }
      />
    </Screen>
  );
}
