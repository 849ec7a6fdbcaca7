import { expect, it } from 'vitest';
import { countWorkedMinutes } from '../../src/modules/timeEntries/entryTimes.js';
import { resolveTypedTimes } from '../../src/modules/timeEntries/typedTimes.js';

const TIMEZONE = 'Europe/London';

const buildBreaks = (ranges) => ranges.map(([startTime, endTime]) => ({ startTime, endTime }));

it.each([
  ['2027-06-12', 510],
  ['2027-10-30', 570],
  ['2027-03-27', 450],
])('counts a night from %s with a break after midnight as %i min', (date, expectedMinutes) => {
  const typedTimes = {
    date,
    startTime: '22:00',
    endTime: '07:00',
    breaks: buildBreaks([['03:00', '03:30']]),
  };

  expect(countWorkedMinutes(resolveTypedTimes(typedTimes, TIMEZONE))).toBe(expectedMinutes);
});

it('keeps a stored clock-out in the second occurrence of a repeated hour', () => {
  const storedTimes = {
    clockIn: new Date('2027-10-30T19:00:00Z'),
    clockOut: new Date('2027-10-31T01:30:00Z'),
    breaks: [],
  };
  const typedTimes = { date: '2027-10-30', startTime: '19:30', endTime: '01:30', breaks: [] };

  expect(resolveTypedTimes(typedTimes, TIMEZONE, storedTimes).clockOut).toEqual(storedTimes.clockOut);
});

it.each([
  [[['08:00', '08:30']], 'breaks.0.startTime'],
  [[['16:45', '17:15']], 'breaks.0.endTime'],
  [[['13:00', '12:00']], 'breaks.0.endTime'],
  [
    [
      ['13:00', '13:30'],
      ['12:45', '13:15'],
    ],
    'breaks.1.startTime',
  ],
])('rejects the breaks %j at the field %s', (ranges, expectedField) => {
  const typedTimes = {
    date: '2027-01-11',
    startTime: '09:00',
    endTime: '17:00',
    breaks: buildBreaks(ranges),
  };

  expect(() => resolveTypedTimes(typedTimes, TIMEZONE)).toThrow(
    expect.objectContaining({ fieldErrors: { [expectedField]: expect.any(String) } }),
  );
});
