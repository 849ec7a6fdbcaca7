import { AddStaffScreen } from './AddStaffScreen';
import { MemberScreen } from './MemberScreen';

export const staffRoutes = [
  { name: 'OwnProfile', path: 'profile', component: MemberScreen },
  {
    name: 'AddStaff',
    path: 'members/new',
    component: AddStaffScreen,
    allPermissions: ['staff.view', 'rota.edit'],
  },
  {
    name: 'Member',
    path: 'members/:id',
    component: MemberScreen,
    anyPermission: ['staff.view', 'org.admin'],
  },
];
