import { View } from 'react-native';
import { Calendar } from 'react-native-calendars';
import { AppText, Card, PeriodStepper } from '../../../components';
import { WEEKDAYS } from '../../../lib/dateFormats';
import { addMonths, formatDateAs } from '../../../lib/dates';
import { createStyleHook } from '../../../theme';
import { useToday } from '../../session';
import { useBankHolidaysQuery } from '../hooks/absenceQueries';
import { listMonthDates } from '../lib/calendarDates';
import { CalendarDay } from './CalendarDay';

const MONDAY = 1;
const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

function WeekdayHeader() {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.weekdays}>
      {WEEKDAYS.map(({ label }) => (
        <AppText
          key={label}
          variant="smallStrong"
          color="textMuted"
          align="center"
          maxFontSizeMultiplier={1.2}
          style={styles.flexibleText}
        >
          {label.toUpperCase()}
        </AppText>
      ))}
    </View>
  );
}

/**
 * One month with its bank holidays and the selected dates.
 *
 * @param {object} props
 * @param {string} props.monthStart The first date of the visible month.
 * @param {{ startDate: string | null, endDate: string | null }} props.selection
 * @param {(date: string) => { isDisabled?: boolean, badge?: { count: number, tone: string } }} props.getDayOptions
 */
export function MonthCalendar({ monthStart, selection, getDayOptions, onMonthChange, onDatePress }) {
  const styles = useStyles();
  const today = useToday();
  const { data: allBankHolidays = [] } = useBankHolidaysQuery();
  const dates = listMonthDates(monthStart);
  const bankHolidays = allBankHolidays.filter(({ date }) => dates.includes(date));

  const buildMarking = (date) => ({
    isFirst: date === selection.startDate,
    isLast: date === selection.endDate,
    isSelected: selection.startDate !== null && date >= selection.startDate && date <= selection.endDate,
    isToday: date === today,
    bankHoliday: bankHolidays.find((holiday) => holiday.date === date)?.title,
    ...getDayOptions(date),
  });

  return (
    <Card style={styles.card}>
      <PeriodStepper
        label={formatDateAs(monthStart, 'MMMM YYYY')}
        unit="month"
        onPrevious={() => onMonthChange(addMonths(monthStart, -1))}
        onNext={() => onMonthChange(addMonths(monthStart, 1))}
      />
      <Calendar
        // The library reads `current` only on mount.
        key={monthStart}
        current={monthStart}
        firstDay={MONDAY}
        hideExtraDays
        disableMonthChange
        customHeader={WeekdayHeader}
        dayComponent={CalendarDay}
        markedDates={Object.fromEntries(dates.map((date) => [date, buildMarking(date)]))}
        onDayPress={({ dateString }) => onDatePress(dateString)}
        theme={CALENDAR_THEME}
      />
      {bankHolidays.map(({ date, title }) => (
        <View key={date} style={styles.holiday}>
          <View style={styles.holidayDot} />
          <AppText variant="caption" color="textMuted" style={styles.flexibleText}>
            {`${formatDateAs(date, 'D MMM')} · ${title}`}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const useStyles = createStyleHook(({ tones, radii }) => ({
  card: { padding: 4, paddingBottom: 8, gap: 0 },
  weekdays: { flexDirection: 'row', paddingBottom: 8 },
  flexibleText: { flex: 1 },
  holiday: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingHorizontal: 14, paddingVertical: 3 },
  holidayDot: { width: 6, height: 6, borderRadius: radii.pill, backgroundColor: tones.violet.foreground },
}));
