import { Screen, TopBar } from '../../components';
import { useBranchPicker } from '../../features/branches';
import { PayrollActions, PayrollList, usePayrollChecksQuery, usePayrollQuery } from '../../features/payroll';
import { PayPeriodStepper } from '../../features/payRules';

export function PayrollScreen({ navigation, route }) {
  const { branch, branchId, topBarProps, sheet } = useBranchPicker({ allowsAll: true });
  const filter = { date: route.params?.date, branchId };
  const payrollQuery = usePayrollQuery(filter);
  const checksQuery = usePayrollChecksQuery(filter);
  const summary = payrollQuery.data;

  return (
    <Screen
      isScrollable={false}
      topBar={
        <>
          <TopBar title="Payroll" {...topBarProps} />
          <PayPeriodStepper period={summary?.period} />
        </>
      }
      footer={
        summary && (
          <PayrollActions summary={summary} branch={branch} checkCount={checksQuery.data?.totalCount} />
        )
      }
    >
      <PayrollList
        query={payrollQuery}
        checksQuery={checksQuery}
        onMemberPress={({ id }) =>
          navigation.navigate('PayrollMember', { ...route.params, membershipId: id })
        }
      />
      {sheet}
    </Screen>
  );
}
