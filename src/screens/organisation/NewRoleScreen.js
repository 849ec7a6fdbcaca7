import { RoleForm } from '../../features/roles';

export function NewRoleScreen({ navigation }) {
  return <RoleForm onDone={() => navigation.goBack()} />;
}
