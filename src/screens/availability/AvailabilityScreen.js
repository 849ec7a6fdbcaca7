import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Plus from 'lucide-react-native/icons/plus';
import Repeat from 'lucide-react-native/icons/repeat';
import { useState } from 'react';
import {
  Banner,
  Button,
  CardList,
  EmptyState,
  IconTile,
  ListRow,
  Screen,
  SectionHeader,
  TopBar,
} from '../../components';
import {
  formatDailyWindow,
  UnavailablePeriodSheet,
  useUnavailablePeriodsQuery,
} from '../../features/availability';
import { formatDate, formatDateRange } from '../../lib/dateFormats';
import { joinDetails } from '../../lib/textFormats';
import { formatWeekdays } from '../../lib/weekdayFormats';

function formatDays({ weekdays, startDate, endDate }) {
  if (weekdays) return formatWeekdays(weekdays);
  return startDate === endDate ? formatDate(startDate) : formatDateRange(startDate, endDate);
}

export function AvailabilityScreen() {
  const periodsQuery = useUnavailablePeriodsQuery();
  const [editedPeriod, setEditedPeriod] = useState(null);
  const hasPeriods = periodsQuery.data?.length > 0;
  const addButton = (
    <Button icon={Plus} label="Add a time you can't work" onPress={() => setEditedPeriod({})} />
  );

  return (
    <Screen isScrollable={false} topBar={<TopBar title="Availability" />} footer={hasPeriods && addButton}>
      <CardList
        query={periodsQuery}
        header={hasPeriods && <SectionHeader title="When you can't work" />}
        renderItem={(period) => (
          <ListRow
            leading={
              period.weekdays ? (
                <IconTile icon={Repeat} tone="violet" />
              ) : (
                <IconTile icon={CalendarOff} tone="teal" />
              )
            }
            title={formatDays(period)}
            subtitle={joinDetails(formatDailyWindow(period), period.note)}
            onPress={() => setEditedPeriod(period)}
          />
        )}
        footer={
          hasPeriods && (
            <Banner message="Your manager sees these times while planning. Shifts you already have stay yours: swap them, or request leave." />
          )
        }
        empty={
          <EmptyState
            icon={CalendarCheck}
            title="You're free to work any time"
            message="Mark the times you can't do, like college or the school run. Your manager sees them while planning."
          >
            {addButton}
          </EmptyState>
        }
      />
      {editedPeriod && <UnavailablePeriodSheet period={editedPeriod} onClose={() => setEditedPeriod(null)} />}
    </Screen>
  );
}
