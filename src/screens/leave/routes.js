import { AbsenceCalendarScreen } from './AbsenceCalendarScreen';
import { LeaveRequestScreen } from './LeaveRequestScreen';
import { MemberLeaveScreen } from './MemberLeaveScreen';
import { NewLeaveRequestScreen } from './NewLeaveRequestScreen';
import { RecordLeaveScreen } from './RecordLeaveScreen';
import { TeamLeaveScreen } from './TeamLeaveScreen';

const anyPermission = ['leave.approve'];

export const leaveRoutes = [
  { name: 'NewLeaveRequest', path: 'leave/new', component: NewLeaveRequestScreen },
  { name: 'LeaveRequest', path: 'leave/requests/:id', component: LeaveRequestScreen },
  { name: 'AbsenceCalendar', path: 'leave/calendar', component: AbsenceCalendarScreen },
  { name: 'TeamLeave', path: 'leave/team', component: TeamLeaveScreen, anyPermission },
  { name: 'MemberLeave', path: 'leave/members/:id', component: MemberLeaveScreen, anyPermission },
  { name: 'RecordLeave', path: 'leave/record', component: RecordLeaveScreen, anyPermission },
];
