import { z } from 'zod';
import { defineOperation } from '../../middleware/defineOperation.js';
import { BANK_HOLIDAY_YEARS, listBankHolidays } from '../bankHolidays/bankHolidays.js';
import { getAbsenceCalendar } from './absenceCalendar.js';
import { bankHolidaySchema, calendarDaySchema, calendarQuerySchema } from './absenceSchemas.js';

export function registerAbsenceRoutes(router, context) {
  router.get(
    '/absences',
    defineOperation({
      operationId: 'getAbsenceCalendar',
      summary: 'List who is absent on each date of a month',
      query: calendarQuerySchema,
      responses: { 200: z.array(calendarDaySchema) },
    }),
    async (req, res) => {
      res.json(await getAbsenceCalendar(context, req.actor, req.input.query));
    },
  );

  router.get(
    '/bank-holidays',
    defineOperation({
      operationId: 'listBankHolidays',
      summary: "List the bundled bank holidays of the organisation's region",
      responses: { 200: z.array(bankHolidaySchema) },
    }),
    (req, res) => {
      const { firstYear, lastYear } = BANK_HOLIDAY_YEARS;
      res.json(
        listBankHolidays(req.actor.organisation.holidayRegion, `${firstYear}-01-01`, `${lastYear}-12-31`),
      );
    },
  );
}
