import { Screen, TopBar } from '../../components';
import { useBranchPicker } from '../../features/branches';
import { PayPeriodStepper } from '../../features/payRules';
import { ApproveEntriesButton, TeamTimesheetList, useTeamTimesheetsQuery } from '../../features/timesheets';

export function TeamTimesheetsScreen({ navigation, route }) {
  const branchPicker = useBranchPicker({ allowsAll: true });
  const teamQuery = useTeamTimesheetsQuery({ date: route.params?.date, branchId: branchPicker.branchId });
  const { period, approvableEntryIds = [] } = teamQuery.data ?? {};

  return (
    <Screen
      isScrollable={false}
      topBar={
        <>
          <TopBar title="Team timesheets" {...branchPicker.topBarProps} />
          <PayPeriodStepper period={period} />
        </>
      }
      footer={
        approvableEntryIds.length > 0 && (
          <ApproveEntriesButton
            entryIds={approvableEntryIds}
            confirmMessage="This approves the team's finished entries in this period. Flagged ones are left for you to look at one by one."
          />
        )
      }
    >
      <TeamTimesheetList
        query={teamQuery}
        onMemberPress={({ id }) => navigation.navigate('Timesheet', { ...route.params, membershipId: id })}
      />
      {branchPicker.sheet}
    </Screen>
  );
}
