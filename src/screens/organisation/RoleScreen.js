import Lock from 'lucide-react-native/icons/lock';
import SearchX from 'lucide-react-native/icons/search-x';
import { Banner, EmptyState, QueryView, Screen, TopBar } from '../../components';
import { PermissionSwitches, RoleForm, useRolesQuery } from '../../features/roles';

function ReadOnlyRole({ role }) {
  const reason =
    role.preset === 'owner'
      ? "This role can't be changed. Owners also decide their own requests, and reset forgotten passwords."
      : "You can't change this role, because it has a permission that you don't.";
  return (
    <>
      <Banner icon={Lock} message={reason} />
      <PermissionSwitches permissions={role.permissions} />
    </>
  );
}

export function RoleScreen({ navigation, route }) {
  const rolesQuery = useRolesQuery();
  const role = rolesQuery.data?.find(({ id }) => id === route.params.id);

  if (role?.canEdit) return <RoleForm role={role} onDone={() => navigation.goBack()} />;
  return (
    <Screen topBar={<TopBar title={role?.name ?? 'Role'} />}>
      <QueryView query={rolesQuery}>
        {() =>
          role ? (
            <ReadOnlyRole role={role} />
          ) : (
            <EmptyState icon={SearchX} tone="neutral" title="This role has been deleted" />
          )
        }
      </QueryView>
    </Screen>
  );
}
