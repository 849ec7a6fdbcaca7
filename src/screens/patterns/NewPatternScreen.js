import { useBranchPicker } from '../../features/branches';
import { PatternForm } from '../../features/patterns';

export function NewPatternScreen({ navigation }) {
  const { branchId } = useBranchPicker();
  return <PatternForm branchId={branchId} onDone={() => navigation.goBack()} />;
}
