import { ReportsScreen } from './ReportsScreen';

export const reportRoutes = [
  { name: 'Reports', path: 'reports', component: ReportsScreen, anyPermission: ['reports.view'] },
];
