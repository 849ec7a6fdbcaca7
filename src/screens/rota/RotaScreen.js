import Store from 'lucide-react-native/icons/store';
import { EmptyState, Screen, TopBar } from '../../components';
import { useBranchPicker } from '../../features/branches';
import { useRotaPeriod } from '../../features/rota';
import { useHasPermission } from '../../features/session';
import { ManagerRota } from './ManagerRota';
import { TeamRota } from './TeamRota';

export function RotaScreen() {
  const branchPicker = useBranchPicker();
  const period = useRotaPeriod();
  const Rota = useHasPermission('rota.edit') ? ManagerRota : TeamRota;

  if (!branchPicker.branch) {
    return (
      <Screen isRefreshable topBar={<TopBar title="Rota" />}>
        <EmptyState
          icon={Store}
          title="You're not in a branch yet"
          message="Ask your manager to add you to one."
        />
      </Screen>
    );
  }
  return (
    <Rota
      branchPicker={branchPicker}
      period={period}
      week={{ branchId: branchPicker.branchId, weekStart: period.weekStart }}
    />
  );
}
