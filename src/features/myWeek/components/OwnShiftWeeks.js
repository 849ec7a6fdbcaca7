import { useNavigation } from '@react-navigation/native';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { Fragment } from 'react';
import { IconTile, ListRow, RowGroup, SectionHeader } from '../../../components';
import { formatHours } from '../../../lib/numberFormats';
import { useCurrentTime } from '../../session';
import { findUsualBranchId, groupShiftsByWeek } from '../lib/ownShifts';
import { OwnShiftRow } from './OwnShiftRow';

/** The member's shifts by week. `children` follow the current week. */
export function OwnShiftWeeks({ shifts, children }) {
  const navigation = useNavigation();
  const currentTime = useCurrentTime();
  const usualBranchId = findUsualBranchId(shifts);

  return groupShiftsByWeek(shifts, currentTime.date).map((week, weekIndex) => (
    <Fragment key={week.title}>
      <SectionHeader
        title={week.title}
        detail={week.plannedMinutes > 0 && `${formatHours(week.plannedMinutes)} planned`}
      />
      <RowGroup>
        {week.shifts.length === 0 && (
          <ListRow
            title="No shifts this week"
            subtitle="They appear here once the rota is published."
            leading={<IconTile icon={CalendarOff} tone="neutral" />}
          />
        )}
        {week.shifts.map((shift) => (
          <OwnShiftRow
            key={shift.id}
            shift={shift}
            currentTime={currentTime}
            usualBranchId={usualBranchId}
            onPress={() => navigation.navigate('Shift', { id: shift.id })}
          />
        ))}
      </RowGroup>
      {weekIndex === 0 && children}
    </Fragment>
  ));
}
