import { PayrollMemberScreen } from './PayrollMemberScreen';
import { PayrollScreen } from './PayrollScreen';
import { PayRulesScreen } from './PayRulesScreen';

export const payrollRoutes = [
  { name: 'Payroll', path: 'payroll', component: PayrollScreen, anyPermission: ['reports.view'] },
  {
    name: 'PayrollMember',
    path: 'payroll/:membershipId',
    component: PayrollMemberScreen,
    anyPermission: ['reports.view'],
  },
  { name: 'PayRules', path: 'pay-rules', component: PayRulesScreen, anyPermission: ['org.admin'] },
];
