import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { IconTile, ListRow, RowGroup, SectionHeader } from '../../../components';
import { formatDateWithYear } from '../../../lib/dateFormats';

const LOCK_ACTIONS = {
  locked: { label: 'Locked', icon: Lock, tone: 'info' },
  unlocked: { label: 'Unlocked', icon: LockOpen, tone: 'warning' },
};

export function LockHistory({ events }) {
  if (events.length === 0) return null;
  return (
    <>
      <SectionHeader title="History" />
      <RowGroup>
        {events.map(({ action, memberName, date, time }, index) => {
          const { label, icon, tone } = LOCK_ACTIONS[action];
          return (
            <ListRow
              key={index}
              leading={<IconTile icon={icon} tone={tone} />}
              title={`${label} by ${memberName}`}
              subtitle={`${formatDateWithYear(date)} at ${time}`}
            />
          );
        })}
      </RowGroup>
    </>
  );
}
