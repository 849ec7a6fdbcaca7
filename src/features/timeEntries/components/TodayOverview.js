import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { useState } from 'react';
import { View } from 'react-native';
import {
  AppText,
  Banner,
  IconTile,
  ListPlaceholder,
  ListRow,
  QueryFallback,
  RowGroup,
  SectionHeader,
  Touchable,
} from '../../../components';
import { createStyleHook, useTheme } from '../../../theme';
import { useHasPermission, useProfile, useToday } from '../../session';
import { useAttendanceQuery } from '../hooks/timeQueries';
import { ATTENDANCE_STATUS_PROPS, AttendanceRow } from './AttendanceRow';

const COUNTED_STATUSES = ['working', 'onBreak', 'late', 'due'];
const COLLAPSED_ROW_COUNT = 3;

function StatusCount({ status, count, isSelected, onPress }) {
  const styles = useStyles();
  const { label, tone: statusTone } = ATTENDANCE_STATUS_PROPS[status];
  const tone = count > 0 ? statusTone : 'neutral';
  const { fill, foreground } = useTheme().tones[tone];
  return (
    <Touchable
      aria-label={`${label}, ${count}`}
      aria-selected={isSelected}
      disabled={count === 0 && !isSelected}
      onPress={onPress}
      style={[styles.count, { backgroundColor: fill, borderColor: isSelected ? foreground : fill }]}
    >
      <AppText variant="subtitle" color={tone}>
        {count}
      </AppText>
      <AppText variant="smallStrong" color={tone} align="center" maxFontSizeMultiplier={1.2}>
        {label}
      </AppText>
    </Touchable>
  );
}

function AttendanceList({ rows, showsBranch }) {
  const styles = useStyles();
  const { branches } = useProfile();
  const today = useToday();
  // A status, `all`, or null for the first few rows.
  const [filter, setFilter] = useState(null);
  const listRows = (status) => rows.filter((row) => status === 'all' || row.status === status);
  const visibleRows = filter ? listRows(filter) : rows.slice(0, COLLAPSED_ROW_COUNT);
  const toggleFilter = (value) => setFilter(value === filter ? null : value);
  const toggleLabel = filter === 'all' ? 'Show fewer' : `Show all ${rows.length}`;

  return (
    <>
      <SectionHeader
        title="Today"
        actionLabel={rows.length > COLLAPSED_ROW_COUNT && toggleLabel}
        onActionPress={() => toggleFilter('all')}
      />
      <RowGroup>
        <View style={styles.counts}>
          {COUNTED_STATUSES.map((status) => (
            <StatusCount
              key={status}
              status={status}
              count={listRows(status).length}
              isSelected={status === filter}
              onPress={() => toggleFilter(status)}
            />
          ))}
        </View>
        {visibleRows.map((row) => (
          <AttendanceRow
            key={row.membershipId}
            attendance={row}
            today={today}
            branchName={showsBranch && branches.find(({ id }) => id === row.branchId)?.name}
          />
        ))}
      </RowGroup>
    </>
  );
}

function AttendanceFallback({ query }) {
  if (query.isPending)
    return (
      <QueryFallback query={query} placeholder={<ListPlaceholder rowCount={COLLAPSED_ROW_COUNT + 1} />} />
    );
  if (query.isError)
    return (
      <Banner
        tone="warning"
        message="We couldn't load who is in today."
        actionLabel="Retry"
        onActionPress={() => query.refetch()}
      />
    );
  return (
    <RowGroup>
      <ListRow
        title="Nobody is on the rota today"
        subtitle="Anyone who clocks in will appear here."
        leading={<IconTile icon={CalendarOff} tone="neutral" />}
      />
    </RowGroup>
  );
}

function Attendance({ branchId }) {
  const { branches } = useProfile();
  const query = useAttendanceQuery(branchId);
  if (query.data?.length > 0)
    return <AttendanceList rows={query.data} showsBranch={!branchId && branches.length > 1} />;
  return (
    <>
      <SectionHeader title="Today" />
      <AttendanceFallback query={query} />
    </>
  );
}

/** Who is on shift, on a break, late or due at `branchId` (null for all). Renders nothing without permission. */
export function TodayOverview({ branchId }) {
  const canApproveTime = useHasPermission('time.approve');
  const canViewStaff = useHasPermission('staff.view');
  return canApproveTime || canViewStaff ? <Attendance branchId={branchId} /> : null;
}

const useStyles = createStyleHook(({ radii }) => ({
  counts: { flexDirection: 'row', gap: 6, padding: 12 },
  count: { flex: 1, alignItems: 'center', paddingVertical: 8, borderRadius: radii.tile, borderWidth: 1.5 },
}));
