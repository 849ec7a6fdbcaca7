import { BranchForm } from '../../features/branches';

export function NewBranchScreen({ navigation }) {
  return <BranchForm onSaved={() => navigation.goBack()} />;
}
