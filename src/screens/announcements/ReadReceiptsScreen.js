import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Users from 'lucide-react-native/icons/users';
import {
  AppText,
  CardList,
  Columns,
  EmptyState,
  ListRow,
  MemberAvatar,
  Screen,
  StatTile,
  StatusLabel,
  TopBar,
} from '../../components';
import { useReadReceiptsQuery } from '../../features/announcements';
import { useToday } from '../../features/session';
import { formatRelativeDateTime } from '../../lib/relativeDates';

const RECIPIENTS_NOTE = 'This lists the people at your branches who were using the app when it was posted.';

export function ReadReceiptsScreen({ route }) {
  const today = useToday();
  const receiptsQuery = useReadReceiptsQuery(route.params.id);
  const receipts = receiptsQuery.data ?? [];
  const readReceipts = receipts.filter((receipt) => receipt.readAt);
  const unreadReceipts = receipts.filter((receipt) => !receipt.readAt);

  return (
    <Screen isScrollable={false} topBar={<TopBar title="Who has read it" />}>
      <CardList
        query={receiptsQuery}
        items={[...unreadReceipts, ...readReceipts]}
        getKey={(receipt) => receipt.membershipId}
        renderItem={(receipt) => (
          <ListRow
            title={receipt.name}
            subtitle={receipt.readAt && formatRelativeDateTime(receipt, today)}
            leading={<MemberAvatar name={receipt.name} />}
            trailing={
              receipt.readAt ? (
                <StatusLabel tone="success" icon={Check} label="Read" />
              ) : (
                <StatusLabel tone="warning" label="Not read" />
              )
            }
          />
        )}
        header={
          receipts.length > 0 && (
            <Columns>
              <StatTile icon={CheckCheck} tone="success" value={readReceipts.length} label="Have read it" />
              <StatTile icon={EyeOff} tone="warning" value={unreadReceipts.length} label="Still to read it" />
            </Columns>
          )
        }
        footer={
          <AppText variant="caption" color="textMuted" align="center">
            {RECIPIENTS_NOTE}
          </AppText>
        }
        empty={<EmptyState icon={Users} tone="neutral" title="Nobody to read it" />}
      />
    </Screen>
  );
}
