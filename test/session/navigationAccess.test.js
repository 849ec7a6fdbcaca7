import { resolveRoutes } from '../../src/navigators/resolveRoutes';
import { listMenuSections } from '../../src/screens/more/menuSections';
import { buildProfile } from '../factories/profiles';

function listDestinations(permissions) {
  const { tabRoutes, stackRoutes } = resolveRoutes(buildProfile({ permissions }));
  const menuItems = listMenuSections(stackRoutes.map(({ name }) => name)).flatMap(({ items }) => items);
  return [...tabRoutes, ...menuItems].map(({ title }) => title);
}

it.each([
  ['rota.edit', ['Actions', 'Patterns', 'Cover rules']],
  ['leave.approve', ['Actions', 'Team leave']],
  ['time.approve', ['Actions', 'Team', 'Team timesheets']],
  ['expense.approve', ['Actions']],
  ['staff.view', ['Actions', 'Team', 'Sickness']],
  ['reports.view', ['Payroll', 'Reports']],
  [
    'org.admin',
    ['Team', 'Organisation', 'Branches', 'Roles and permissions', 'Join codes', 'Overtime and pay period'],
  ],
])('gives a role with only %s these additional tabs and menu items: %j', (permission, expectedTitles) => {
  const staffTitles = listDestinations([]);

  const additionalTitles = listDestinations([permission]).filter((title) => !staffTitles.includes(title));

  expect(additionalTitles).toEqual(expectedTitles);
});
