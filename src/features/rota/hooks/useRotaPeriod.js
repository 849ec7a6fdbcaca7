import { useNavigation, useRoute } from '@react-navigation/native';
import { formatDateAs, getWeekStart } from '../../../lib/dates';
import { useToday } from '../../session';

const isDate = (text) => /^\d{4}-/.test(text) && formatDateAs(text, 'YYYY-MM-DD') === text;

/** The selected date and view (`week` or `day`). They are route parameters, so a link can set them. */
export function useRotaPeriod() {
  const navigation = useNavigation();
  const { params } = useRoute();
  const today = useToday();
  const date = isDate(params?.date) ? params.date : today;
  const view = params?.view === 'day' ? 'day' : 'week';
  const weekStart = getWeekStart(date);

  return {
    date,
    view,
    weekStart,
    includesToday: view === 'day' ? date === today : weekStart === getWeekStart(today),
    /** @param {{ date?: string, view?: string }} changes An undefined `date` follows today. */
    setPeriod: (changes) => navigation.setParams(changes),
    openDay: (selectedDate) => navigation.setParams({ date: selectedDate, view: 'day' }),
  };
}
