import { useLinkTo } from '@react-navigation/native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Megaphone from 'lucide-react-native/icons/megaphone';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import { Columns, StatTile } from '../../../components';

export function SummaryTiles({ myWeek }) {
  const openPath = useLinkTo();
  const { remainingLeaveDays } = myWeek;
  const taskCount = myWeek.tasksDueToday.length;
  const { unreadCount } = myWeek.announcements;

  return (
    <Columns>
      <StatTile
        icon={TreePalm}
        tone="teal"
        value={remainingLeaveDays ?? 'Not set'}
        label="Leave days left"
        onPress={() => openPath('/leave')}
      />
      <StatTile
        icon={ListChecks}
        tone="info"
        value={taskCount}
        label={taskCount === 1 ? 'Task today' : 'Tasks today'}
        onPress={() => openPath('/tasks')}
      />
      <StatTile
        icon={Megaphone}
        tone="violet"
        value={unreadCount}
        label={unreadCount === 1 ? 'Unread post' : 'Unread posts'}
        onPress={() => openPath('/announcements')}
      />
    </Columns>
  );
}
