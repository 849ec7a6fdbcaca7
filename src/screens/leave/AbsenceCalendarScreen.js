import { Screen, TopBar } from '../../components';
import { AbsenceCalendar } from '../../features/absences';
import { useBranchPicker } from '../../features/branches';

export function AbsenceCalendarScreen() {
  const branchPicker = useBranchPicker({ allowsAll: true });
  return (
    <Screen isScrollable={false} topBar={<TopBar title="Who's off" {...branchPicker.topBarProps} />}>
      <AbsenceCalendar branchId={branchPicker.branchId} />
      {branchPicker.sheet}
    </Screen>
  );
}
