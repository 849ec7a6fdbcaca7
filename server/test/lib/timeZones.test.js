import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { countMinutesBetween, toInstant, toLocalDateTime } from '../../src/lib/timeZones.js';
import { PROPERTY_OPTIONS } from '../support/propertyOptions.js';

describe('toInstant', () => {
  it('resolves a repeated local time to its first occurrence', () => {
    expect(toInstant('2027-10-31', '01:30', 'Europe/London')).toEqual(new Date('2027-10-31T00:30:00Z'));
  });

  it('moves a skipped local time forward', () => {
    expect(toInstant('2027-03-28', '01:30', 'Europe/London')).toEqual(new Date('2027-03-28T02:30:00+01:00'));
  });

  it('preserves every local time that exists', () => {
    const instants = fc.date({
      min: new Date('2020-01-01'),
      max: new Date('2040-01-01'),
      noInvalidDate: true,
    });
    const timezones = fc.constantFrom(
      'Europe/London',
      'America/St_Johns',
      'Australia/Lord_Howe',
      'Asia/Kolkata',
    );

    fc.assert(
      fc.property(instants, timezones, (instant, timezone) => {
        const local = toLocalDateTime(instant, timezone);

        expect(toLocalDateTime(toInstant(local.date, local.time, timezone), timezone)).toEqual(local);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('toLocalDateTime', () => {
  it("uses the given time zone instead of the process's", () => {
    expect(toLocalDateTime(new Date('2027-07-11T23:30:00Z'), 'Europe/London')).toEqual({
      date: '2027-07-12',
      time: '00:30',
    });
  });
});

describe('countMinutesBetween', () => {
  it('truncates both instants to the minute', () => {
    expect(countMinutesBetween(new Date('2027-01-12T08:58:59Z'), new Date('2027-01-12T17:00:01Z'))).toBe(482);
  });
});
