import { useNavigation } from '@react-navigation/native';
import UserCheck from 'lucide-react-native/icons/user-check';
import { useState } from 'react';
import { CardList, IconTile, ListPlaceholder, ListRow, RowGroup, SectionHeader } from '../../../components';
import { formatLongDate } from '../../../lib/dateFormats';
import { useHasPermission, useToday } from '../../session';
import { useAbsenceCalendarQuery } from '../hooks/absenceQueries';
import { getMonthStart } from '../lib/calendarDates';
import { AbsenceRow } from './AbsenceRow';
import { MonthCalendar } from './MonthCalendar';

const PART_LABELS = { day: 'All day', morning: 'Morning', afternoon: 'Afternoon' };

function buildBadge(absences) {
  if (absences.length === 0) return undefined;
  return {
    count: new Set(absences.map(({ membershipId }) => membershipId)).size,
    tone: absences.some(({ kind }) => kind === 'pending') ? 'warning' : 'teal',
  };
}

/** A month with the number of people off each day, above those of the selected day. It has its own scroll container. */
export function AbsenceCalendar({ branchId, header }) {
  const navigation = useNavigation();
  const today = useToday();
  const canOpenLeave = useHasPermission('leave.approve');
  const [selectedDate, setSelectedDate] = useState(today);
  const monthStart = getMonthStart(selectedDate);
  const calendarQuery = useAbsenceCalendarQuery({ branchId, date: monthStart });
  const listAbsences = (date) => calendarQuery.data?.find((day) => day.date === date)?.absences ?? [];

  return (
    <CardList
      query={calendarQuery}
      items={listAbsences(selectedDate)}
      getKey={({ membershipId, kind, part }) => `${membershipId}:${kind}:${part}`}
      placeholder={<ListPlaceholder rowCount={2} />}
      header={
        <>
          {header}
          <MonthCalendar
            monthStart={monthStart}
            selection={{ startDate: selectedDate, endDate: selectedDate }}
            getDayOptions={(date) => ({ badge: buildBadge(listAbsences(date)) })}
            onMonthChange={(date) => setSelectedDate(date === getMonthStart(today) ? today : date)}
            onDatePress={setSelectedDate}
          />
          <SectionHeader title={formatLongDate(selectedDate)} />
        </>
      }
      renderItem={(absence) => (
        <AbsenceRow
          absence={absence}
          subtitle={PART_LABELS[absence.part]}
          onPress={
            canOpenLeave ? () => navigation.navigate('MemberLeave', { id: absence.membershipId }) : undefined
          }
        />
      )}
      empty={
        <RowGroup>
          <ListRow
            leading={<IconTile icon={UserCheck} tone="success" />}
            title="Nobody is off"
            subtitle="Tap a day with a badge to see who is."
          />
        </RowGroup>
      }
    />
  );
}
