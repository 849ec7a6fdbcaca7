import { screen } from '@testing-library/react-native';
import { buildRole } from '../factories/organisations';
import { buildOwnerProfile, buildProfile, MANAGER_PERMISSIONS } from '../factories/profiles';
import { pressButton, pressControl } from '../support/interactions';
import { apiMock, listRequestBodies, renderApp } from '../support/renderApp';

function renderRoles(roles, options) {
  apiMock.onGet('/roles').reply(200, roles);
  return renderApp({ profile: buildOwnerProfile(), path: '/roles/role-1', ...options });
}

it('summarises the permissions without flag names', async () => {
  await renderRoles(
    [
      buildRole({ permissions: MANAGER_PERMISSIONS }),
      buildRole({ id: 'role-2', permissions: ['expense.approve', 'reports.view'] }),
    ],
    { path: '/roles' },
  );

  expect(await screen.findByText('Manages everything but settings')).toBeVisible();
  expect(screen.getByText('Manages expenses and pay')).toBeVisible();
});

it('saves the toggled permissions', async () => {
  await renderRoles([buildRole({ permissions: ['rota.edit'] })]);
  await pressControl('switch', /^Rotas/);
  await pressControl('switch', /^Leave/);

  await pressButton('Save role');

  expect(listRequestBodies('put', '/roles/role-1')).toEqual([
    { name: 'Staff', permissions: ['leave.approve'] },
  ]);
});

it('disables a permission that the member lacks', async () => {
  await renderRoles([buildRole()], { profile: buildProfile({ permissions: ['org.admin'] }) });

  expect(await screen.findByRole('switch', { name: /^Pay/ })).toBeDisabled();
  expect(screen.getByRole('switch', { name: /^Settings/ })).toBeEnabled();
});

it('shows the Owner role without a save button', async () => {
  await renderRoles([buildRole({ name: 'Owner', preset: 'owner', canEdit: false })]);

  expect(await screen.findByText(/This role can't be changed/)).toBeVisible();
  expect(screen.queryByText('Save role')).toBeNull();
});
