import Star from 'lucide-react-native/icons/star';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { ScrollView, StyleSheet } from 'react-native';
import { StatusLabel, Touchable } from '../../../components';
import { formatDateAs } from '../../../lib/dates';
import { joinDetails } from '../../../lib/textFormats';
import { MIN_TOUCH_SIZE } from '../../../theme';

/** The texts that do not fit a day's column: bank holiday names and cover shortfalls. */
export function DayNotes({ days, shortfalls, onDayPress }) {
  const notes = [
    ...days
      .filter((day) => day.bankHoliday)
      .map(({ date, bankHoliday }) => ({ date, message: bankHoliday, tone: 'violet', icon: Star })),
    ...shortfalls.map(({ date, message }) => ({ date, message, tone: 'danger', icon: TriangleAlert })),
  ];
  if (notes.length === 0) return null;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.notes}
      contentContainerStyle={styles.content}
    >
      {notes.map(({ date, message, tone, icon }, noteIndex) => (
        <Touchable key={noteIndex} onPress={() => onDayPress(date)} style={styles.note}>
          <StatusLabel label={joinDetails(formatDateAs(date, 'ddd'), message)} tone={tone} icon={icon} />
        </Touchable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  notes: { marginTop: -10, marginBottom: -3 },
  content: { gap: 6, paddingHorizontal: 8 },
  note: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
