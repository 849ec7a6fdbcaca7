import { expect, it } from 'vitest';
import { findWarning, UNDER_18_MEMBER } from './findWarning.js';

it.each([
  ['15:00', 0, null],
  ['15:01', 0, 'A shift over 6 h needs a 20 min break.'],
  ['17:00', 19, 'A shift over 6 h needs a 20 min break.'],
  ['17:00', 20, null],
])('assesses an adult from 09:00 to %s with a %i min break', (endTime, breakMin, expectedMessage) => {
  expect(findWarning('rest_break', { shift: { endTime, breakMin } })).toBe(expectedMessage);
});

it.each([
  ['13:30', 0, null],
  ['14:00', 20, 'A shift over 4.5 h needs a 30 min break for under-18s.'],
  ['17:00', 30, null],
])('assesses an under-18 from 09:00 to %s with a %i min break', (endTime, breakMin, expectedMessage) => {
  expect(findWarning('rest_break', { member: UNDER_18_MEMBER, shift: { endTime, breakMin } })).toBe(
    expectedMessage,
  );
});
