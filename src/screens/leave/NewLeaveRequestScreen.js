import { LeaveForm } from '../../features/leave';

export function NewLeaveRequestScreen({ navigation }) {
  return <LeaveForm onSaved={() => navigation.goBack()} />;
}
