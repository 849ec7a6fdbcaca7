export { PayrollActions } from './components/PayrollActions';
export { PayrollList } from './components/PayrollList';
export { PayrollMemberDetails } from './components/PayrollMemberDetails';
export { usePayrollChecksQuery, usePayrollQuery } from './hooks/payrollQueries';
