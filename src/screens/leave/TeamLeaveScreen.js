import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { IconButton, Screen, SegmentedControl, TopBar } from '../../components';
import { AbsenceCalendar } from '../../features/absences';
import { useBranchPicker } from '../../features/branches';
import { TeamBalances } from '../../features/leave';

const VIEW_OPTIONS = [
  { value: 'calendar', label: 'Calendar' },
  { value: 'balances', label: 'Balances' },
];

export function TeamLeaveScreen({ navigation }) {
  const branchPicker = useBranchPicker({ allowsAll: true });
  const [view, setView] = useState('calendar');
  const ViewComponent = view === 'calendar' ? AbsenceCalendar : TeamBalances;

  return (
    <Screen
      isScrollable={false}
      topBar={
        <TopBar title="Team leave" {...branchPicker.topBarProps}>
          <IconButton icon={Plus} label="Record leave" onPress={() => navigation.navigate('RecordLeave')} />
        </TopBar>
      }
    >
      <ViewComponent
        branchId={branchPicker.branchId}
        header={<SegmentedControl options={VIEW_OPTIONS} value={view} onChange={setView} />}
      />
      {branchPicker.sheet}
    </Screen>
  );
}
