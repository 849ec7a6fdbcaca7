import { describe, expect, it } from 'vitest';
import { sortByUrgency } from '../../src/modules/actions/actionOrder.js';

const TODAY = '2027-01-12';

describe('sortByUrgency', () => {
  it.each([
    ['gap', '2027-01-14', 'urgent'],
    ['gap', '2027-01-15', 'later'],
    ['leave', '2027-01-13', 'urgent'],
    ['leave', '2027-02-15', 'waiting'],
    ['expense', '2027-01-04', 'waiting'],
  ])('classifies a %s dated %s as %s', (kind, date, expectedUrgency) => {
    expect(sortByUrgency([{ kind, date }], TODAY)[0].urgency).toBe(expectedUrgency);
  });

  it('orders urgent items by date, then approvals, then later gaps', () => {
    const expectedItems = [
      { kind: 'swap', date: '2027-01-12' },
      { kind: 'gap', date: '2027-01-13' },
      { kind: 'leave', date: '2027-02-15' },
      { kind: 'expense', date: '2027-01-04' },
      { kind: 'gap', date: '2027-01-20' },
    ];

    expect(sortByUrgency(expectedItems.toReversed(), TODAY)).toMatchObject(expectedItems);
  });
});
