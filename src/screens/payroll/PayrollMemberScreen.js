import Banknote from 'lucide-react-native/icons/banknote';
import { EmptyState, QueryView, Screen, TopBar } from '../../components';
import { PayrollMemberDetails, usePayrollQuery } from '../../features/payroll';
import { formatPayPeriod } from '../../features/payRules';
import { useHasPermission } from '../../features/session';

export function PayrollMemberScreen({ navigation, route }) {
  const { membershipId, date, branchId = null } = route.params;
  const payrollQuery = usePayrollQuery({ date, branchId });
  const canViewProfile = useHasPermission('staff.view');
  const summary = payrollQuery.data;
  const member = summary?.members.find(({ id }) => id === membershipId);

  function renderDetails() {
    if (!member) return <EmptyState icon={Banknote} tone="success" title="Nothing to pay in this period" />;
    return (
      <PayrollMemberDetails
        member={member}
        summary={summary}
        onHoursPress={() => navigation.navigate('Timesheet', route.params)}
        onContractPress={
          canViewProfile ? () => navigation.navigate('Member', { id: membershipId }) : undefined
        }
      />
    );
  }

  return (
    <Screen
      isRefreshable
      topBar={
        <TopBar title={member?.name ?? 'Payroll'} subtitle={summary && formatPayPeriod(summary.period)} />
      }
    >
      <QueryView query={payrollQuery}>{renderDetails}</QueryView>
    </Screen>
  );
}
