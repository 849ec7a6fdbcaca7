// Field schemas shared by all modules. The app shows their messages beside the field.
import { z } from 'zod';
import { countDaysBetween, getWeekday } from './dates.js';
import { parseTypedDecimal } from './typedDecimal.js';

const MAX_RANGE_DAYS = 400;
const YEAR_RANGE_MESSAGE = 'Choose a date between 1900 and 2199.';

const hasSupportedYear = (isoText) => isoText >= '1900' && isoText < '2200';

// Services compare ids with `===`, and PostgreSQL returns them in lower case.
export const idSchema = z.uuid('Choose one from the list.').toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });

export const dateSchema = z.iso
  .date({ error: 'Choose a date.', abort: true })
  .refine(hasSupportedYear, { error: YEAR_RANGE_MESSAGE, abort: true });
export const weekStartSchema = dateSchema.refine(
  (date) => getWeekday(date) === 1,
  'A week starts on a Monday.',
);
export const timeSchema = z.iso.time({ precision: -1, error: 'Choose a time.', abort: true });
export const weekdaySchema = z.int().min(1).max(7).meta({ description: 'ISO weekday: 1 is Monday.' });

/** An instant in a response. */
export const instantSchema = z.iso.datetime();

/** An instant in a request, parsed to a `Date`. */
export const instantInputSchema = z.iso
  .datetime({ offset: true })
  .refine(hasSupportedYear, YEAR_RANGE_MESSAGE)
  .transform((isoText) => new Date(isoText));

/** Trimmed text. PostgreSQL rejects NUL in text, and an unpaired surrogate in JSON. */
export function createTextSchema(maxLength) {
  return z
    .string('Fill this in.')
    .normalize()
    .trim()
    .max(maxLength, `Use ${maxLength.toLocaleString('en-GB')} characters or fewer.`)
    .refine(
      (text) => text.isWellFormed() && !text.includes('\0'),
      "This has a character that we can't save.",
    );
}

/** One line of text that may be empty, with each run of white space collapsed. */
export const lineSchema = createTextSchema(120).overwrite((text) => text.replace(/\s+/g, ' '));
export const nameSchema = lineSchema.min(1, 'Fill this in.');
export const noteSchema = createTextSchema(2000);

export const emailSchema = z
  .string('Enter your email address.')
  .trim()
  .toLowerCase()
  .max(254, 'Use 254 characters or fewer.')
  .pipe(z.email('Enter an email address, like name@example.com.'));

function convertTypedDecimal(input, context) {
  if (typeof input === 'number') return input;
  const { value, error } = parseTypedDecimal(input);
  if (error) context.addIssue(error);
  return value;
}

/** A number from `min` to `max`, sent either as a JSON number or as the text that the user typed. */
export function createTypedNumberSchema({ min, max, isInteger = false }) {
  const rangeMessage = `Enter a number from ${min} to ${max.toLocaleString('en-GB')}.`;
  const rangeSchema = z.number().min(min, rangeMessage).max(max, rangeMessage);
  return z
    .union([z.number(), z.string().max(40)], 'Enter a number.')
    .transform(convertTypedDecimal)
    .pipe(
      isInteger
        ? rangeSchema.int('Enter a whole number.')
        : rangeSchema.multipleOf(0.01, 'Use two decimal places at most.'),
    );
}

/** Returns a `superRefine` callback that checks the order and length of an inclusive date range. */
export function createDateRangeCheck(startField, endField) {
  return (values, context) => {
    if (!values[startField] || !values[endField]) return;
    const dayCount = countDaysBetween(values[startField], values[endField]) + 1;
    const addIssue = (message) => context.addIssue({ code: 'custom', path: [endField], message });
    if (dayCount < 1) addIssue("The last day can't be before the first.");
    if (dayCount > MAX_RANGE_DAYS) addIssue(`Choose ${MAX_RANGE_DAYS} days or fewer.`);
  };
}
