import { Screen, TopBar } from '../../components';
import { useBranchPicker } from '../../features/branches';
import { ExportButton } from '../../features/exports';
import {
  getReportExportSource,
  ReportList,
  useHoursReportQuery,
  useRangePicker,
} from '../../features/reports';
import { useHasPermission } from '../../features/session';

export function ReportsScreen({ navigation }) {
  const branchPicker = useBranchPicker({ allowsAll: true });
  const { branch, branchId } = branchPicker;
  const rangePicker = useRangePicker(branchId);
  const { label, fromDate, toDate } = rangePicker.range;
  const reportQuery = useHoursReportQuery({ fromDate, toDate, branchId });
  const canViewProfile = useHasPermission('staff.view');

  return (
    <Screen
      isScrollable={false}
      topBar={
        <TopBar title="Reports" {...branchPicker.topBarProps}>
          <ExportButton
            title="Export report"
            subtitle={label}
            source={getReportExportSource(rangePicker.range, branch)}
          />
        </TopBar>
      }
    >
      <ReportList
        query={reportQuery}
        rangeLabel={label}
        onRangePress={rangePicker.openPicker}
        onAbsencePress={canViewProfile ? ({ id }) => navigation.navigate('Member', { id }) : undefined}
        onHoursPress={({ id }) =>
          navigation.navigate('Timesheet', { membershipId: id, date: toDate, branchId: branch?.id })
        }
      />
      {branchPicker.sheet}
      {rangePicker.sheet}
    </Screen>
  );
}
