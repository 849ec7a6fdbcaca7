import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { FlatList, StyleSheet, View } from 'react-native';
import { useIsOnline } from '../../../api/connectivity';
import { EmptyState, useRefreshControl } from '../../../components';
import { GUTTER } from '../../../theme';
import { useShortfallsQuery } from '../hooks/coverQueries';
import { listAxisTicks, listTimelineRows } from '../lib/timeline';
import { DayGaps } from './DayGaps';
import { TimelineAxis, TimelineRow } from './TimelineRow';

/** A timeline of one date of `rotaWeek`. A manager also sees the gaps, and who can cover them. */
export function DayView({ rotaWeek, date, onShiftPress }) {
  const { branchId, weekStart, canEdit } = rotaWeek;
  const isOnline = useIsOnline();
  const refreshControl = useRefreshControl();
  const { data: shortfalls = [] } = useShortfallsQuery({ branchId, weekStart });
  const rows = listTimelineRows(rotaWeek, shortfalls, date);
  const ticks = rows.length > 0 ? listAxisTicks(rows) : null;

  return (
    <FlatList
      data={rows}
      renderItem={({ item: row }) => (
        <TimelineRow row={row} ticks={ticks} onPress={row.shift && (() => onShiftPress(row.shift))} />
      )}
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
