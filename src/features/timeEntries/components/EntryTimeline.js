import Coffee from 'lucide-react-native/icons/coffee';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import { IconTile, ListRow, RowGroup } from '../../../components';
import { formatDuration } from '../../../lib/numberFormats';
import { countElapsedMinutes } from '../lib/entryTimes';

function describePunctuality({ clockIn, lateMinutes }, shift) {
  if (!shift) return undefined;
  if (lateMinutes > 0) return `${formatDuration(lateMinutes)} late`;
  if (countElapsedMinutes(shift.start, clockIn) > 0) return 'Back on shift';
  const earlyMinutes = countElapsedMinutes(clockIn, shift.start);
  return earlyMinutes > 0 ? `${formatDuration(earlyMinutes)} early` : 'On time';
}

/** The steps of an entry. `clockInNote`, `clockOutNote` and a break's `note` replace the usual second line. */
export function EntryTimeline({ entry, shift, onPress }) {
  const isClocked = !entry.isManual && !entry.originalTimes;
  return (
    <RowGroup>
      <ListRow
        title={isClocked ? 'Clocked in' : 'Started'}
        subtitle={entry.clockInNote ?? describePunctuality(entry, shift)}
        leading={<IconTile icon={LogIn} tone="success" />}
        value={entry.startTime}
        onPress={onPress}
      />
      {entry.breaks.map(({ start, end, startTime, endTime, note }, index) => (
        <ListRow
          key={index}
          title={end ? `Break · ${formatDuration(countElapsedMinutes(start, end))}` : 'Break'}
          subtitle={note ?? (end ? `Until ${endTime}` : 'Running now')}
          leading={<IconTile icon={Coffee} tone="info" />}
          value={startTime}
          onPress={onPress}
        />
      ))}
      {entry.clockOut && (
        <ListRow
          title={isClocked ? 'Clocked out' : 'Finished'}
          subtitle={
            entry.clockOutNote ??
            `After ${formatDuration(countElapsedMinutes(entry.clockIn, entry.clockOut))}`
          }
          leading={<IconTile icon={LogOut} />}
          value={entry.endTime}
          onPress={onPress}
        />
      )}
    </RowGroup>
  );
}
