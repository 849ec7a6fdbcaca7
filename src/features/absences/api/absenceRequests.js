import { httpClient } from '../../../api/httpClient';

/** @typedef {import('../../../api/schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['AbsenceCalendarDay'][]>} */
export async function fetchAbsenceCalendar({ branchId, date }) {
  const { data } = await httpClient.get('/absences', { params: { branchId, date } });
  return data;
}

/** @returns {Promise<Schemas['BankHoliday'][]>} */
export async function fetchBankHolidays() {
  const { data } = await httpClient.get('/bank-holidays');
  return data;
}
