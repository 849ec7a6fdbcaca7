import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { FlatList, StyleSheet, View } from 'react-native';
import { useIsOnline } from '../../../api/connectivity';
import { EmptyState, useRefreshControl } from '../../../components';
import { GUTTER } from '../../../theme';
import { useTimelineRows } from '../hooks/useTimelineRows';
import { listAxisTicks } from '../lib/timeline';
import { DayGaps } from './DayGaps';
import { TimelineAxis, TimelineRow } from './TimelineRow';

/** A timeline of one date of `rotaWeek`. A manager also sees the gaps, and who can cover them. */
export function DayView({ rotaWeek, date, onShiftPress }) {
  const { branchId, canEdit } = rotaWeek;
  const isOnline = useIsOnline();
  const refreshControl = useRefreshControl();
  const rows = useTimelineRows(rotaWeek, date);
  const ticks = rows.length > 0 ? listAxisTicks(rows) : null;

  function renderRow({ item: row }) {
    // `onShiftPress` accepts only the shifts of `rotaWeek`.
    const isPressable = rotaWeek.shifts.includes(row.shift);
    return (
      <TimelineRow
        row={row}
        ticks={ticks}
        onPress={isPressable ? () => onShiftPress(row.shift) : undefined}
      />
    );
  }

  return (
    <FlatList
      data={rows}
      renderItem={renderRow}
      refreshControl={refreshControl}
      stickyHeaderIndices={ticks ? [0] : undefined}
      contentContainerStyle={styles.content}
      ListHeaderComponent={ticks && <TimelineAxis ticks={ticks} />}
      ListEmptyComponent={<EmptyState icon={CalendarDays} title="No shifts on this day" />}
      ListFooterComponent={
        <View style={styles.footer}>
          {canEdit && isOnline && <DayGaps key={`${branchId}_${date}`} branchId={branchId} date={date} />}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  footer: { gap: 12, paddingHorizontal: GUTTER, paddingTop: 10, paddingBottom: 24 },
});
