import { QueryView, Screen, TopBar } from '../../components';
import { ExportButton } from '../../features/exports';
import { formatPayPeriod, PayPeriodStepper } from '../../features/payRules';
import { useProfile } from '../../features/session';
import {
  ApproveEntriesButton,
  getTimesheetExportSource,
  TimesheetDetails,
  TimesheetPlaceholder,
  useTimesheetQuery,
} from '../../features/timesheets';

export function TimesheetScreen({ route }) {
  const { membership, branches } = useProfile();
  const { membershipId = membership.id, date, branchId } = route.params ?? {};
  const timesheetQuery = useTimesheetQuery({ membershipId, date, branchId });
  const timesheet = timesheetQuery.data;
  // A flagged entry is approved on its own screen, where the reason is shown.
  const approvableIds = timesheet?.entries
    .filter((entry) => entry.canApprove && !entry.needsReview)
    .map(({ id }) => id);

  const topBar = (
    <>
      <TopBar
        title={membershipId === membership.id ? 'My timesheet' : (timesheet?.member.name ?? 'Timesheet')}
        subtitle={branches.find(({ id }) => id === branchId)?.name}
      >
        <ExportButton
          title="Export timesheet"
          subtitle={timesheet && formatPayPeriod(timesheet.period)}
          source={timesheet && getTimesheetExportSource(timesheet, branchId)}
        />
      </TopBar>
      <PayPeriodStepper period={timesheet?.period} />
    </>
  );

  return (
    <Screen
      isRefreshable
      topBar={topBar}
      footer={approvableIds?.length > 0 && <ApproveEntriesButton entryIds={approvableIds} />}
    >
      <QueryView query={timesheetQuery} placeholder={<TimesheetPlaceholder />}>
        {() => <TimesheetDetails timesheet={timesheet} />}
      </QueryView>
    </Screen>
  );
}
