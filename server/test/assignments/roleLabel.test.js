import { expect, it } from 'vitest';
import { findWarning } from './findWarning.js';

const findRoleWarning = (label, roleLabels) =>
  findWarning('role_label', { shift: { label }, member: { roleLabels } });

it('warns when the profile lacks the label', () => {
  expect(findRoleWarning('Pharmacist', ['Counter'])).toBe(
    "Pharmacist isn't one of the roles listed for Tom.",
  );
});

it.each([
  ['the label differs only in case', 'counter', ['Counter']],
  ['the shift has no label', '', ['Counter']],
  ['the profile lists no roles', 'Pharmacist', []],
])('does not warn when %s', (_description, label, roleLabels) => {
  expect(findRoleWarning(label, roleLabels)).toBeNull();
});
