import fc from 'fast-check';
import { expect, it } from 'vitest';
import { listMissingItems } from '../../src/modules/rota/missingItems.js';
import { PROPERTY_OPTIONS } from '../support/propertyOptions.js';

// Few distinct values, so that identical items are frequent.
const itemsArbitrary = fc.array(
  fc.record({
    date: fc.constantFrom('2027-01-18', '2027-01-19'),
    startTime: fc.constantFrom('09:00', '12:00'),
    endTime: fc.constant('17:00'),
    membershipId: fc.constantFrom(null, 'member-1', 'member-2'),
    label: fc.constantFrom('', 'Counter'),
  }),
);

it('returns nothing once the missing items are added, whichever of them were opened', () => {
  const property = fc.property(
    itemsArbitrary,
    itemsArbitrary,
    fc.func(fc.boolean()),
    (items, existingShifts, isOpened) => {
      const addedShifts = listMissingItems(items, existingShifts).map((item, index) =>
        isOpened(index) ? { ...item, membershipId: null } : item,
      );

      expect(listMissingItems(items, [...existingShifts, ...addedShifts])).toEqual([]);
    },
  );

  fc.assert(property, PROPERTY_OPTIONS);
});

it('lets each identical shift account for exactly one item', () => {
  const property = fc.property(itemsArbitrary, itemsArbitrary, (existingShifts, otherItems) => {
    expect(listMissingItems([...otherItems, ...existingShifts], existingShifts)).toHaveLength(
      otherItems.length,
    );
  });

  fc.assert(property, PROPERTY_OPTIONS);
});
