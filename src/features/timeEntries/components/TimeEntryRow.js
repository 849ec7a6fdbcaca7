import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { AppText, DateTile, ListRow, StatusLabel } from '../../../components';
import { formatTimeRange } from '../../../lib/dateFormats';
import { formatDuration, formatHoursMinutes } from '../../../lib/numberFormats';
import { joinDetails } from '../../../lib/textFormats';
import { useTheme } from '../../../theme';
import { formatBreakTotal, formatEntryRange } from '../lib/entryTimes';
import { EntryMarks } from './EntryMarks';

function describeOriginalTimes(entry) {
  const { originalTimes } = entry;
  if (!originalTimes.endTime) return 'Had no clock-out';
  const isSameRange = formatTimeRange(originalTimes) === formatTimeRange(entry);
  return `Was ${isSameRange ? formatBreakTotal(originalTimes).toLowerCase() : formatTimeRange(originalTimes)}`;
}

function describeEntry(entry) {
  if (entry.isVoided) return "Doesn't count towards pay";
  if (entry.needsReview) return entry.flags[0].title;
  if (entry.status === 'open') return 'Still clocked in';
  return entry.originalTimes ? describeOriginalTimes(entry) : formatBreakTotal(entry);
}

function WorkedTotal({ entry }) {
  const { tones } = useTheme();
  return (
    <View style={styles.total}>
      {entry.status === 'approved' && (
        <View role="img" aria-label="Approved">
          <Check size={14} strokeWidth={2.5} color={tones.success.foreground} />
        </View>
      )}
      <AppText variant="bodyStrong">{formatHoursMinutes(entry.workedMinutes)}</AppText>
    </View>
  );
}

/** A timesheet row that opens its entry. `note` is a third line. */
export function TimeEntryRow({ entry, note }) {
  const navigation = useNavigation();
  const hasTotal = entry.status !== 'open' && !entry.isVoided;
  const details = joinDetails(
    describeEntry(entry),
    entry.lateMinutes > 0 && `${formatDuration(entry.lateMinutes)} late`,
  );

  return (
    <ListRow
      leading={<DateTile date={entry.date} />}
      title={formatEntryRange(entry)}
      titleColor={entry.isVoided ? 'textMuted' : 'text'}
      titleAccessory={
        <>
          {entry.needsReview && <StatusLabel label="Flagged" tone="warning" />}
          {entry.isVoided ? <StatusLabel label="Removed" /> : <EntryMarks entry={entry} />}
        </>
      }
      subtitle={note ? `${details}\n${note}` : details}
      trailing={hasTotal && <WorkedTotal entry={entry} />}
      onPress={() => navigation.push('TimeEntry', { id: entry.id })}
    />
  );
}

const styles = StyleSheet.create({ total: { flexDirection: 'row', alignItems: 'center', gap: 4 } });
