import { useQuery } from '@tanstack/react-query';
import { fetchAbsenceCalendar, fetchBankHolidays } from '../api/absenceRequests';

const absenceKeys = {
  bankHolidays: ['absences', 'bankHolidays'],
  getCalendar: (filter) => ['absences', 'calendar', filter],
};

export function useAbsenceCalendarQuery(filter) {
  return useQuery({
    queryKey: absenceKeys.getCalendar(filter),
    queryFn: () => fetchAbsenceCalendar(filter),
    meta: { topics: ['absences', 'members', 'organisation'] },
  });
}

export function useBankHolidaysQuery() {
  return useQuery({
    queryKey: absenceKeys.bankHolidays,
    queryFn: fetchBankHolidays,
    meta: { topics: ['organisation'] },
  });
}
