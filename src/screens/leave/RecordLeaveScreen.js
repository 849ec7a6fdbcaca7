import { LeaveForm } from '../../features/leave';

export function RecordLeaveScreen({ navigation, route }) {
  return (
    <LeaveForm
      isRecording
      initialMembershipId={route.params?.membershipId}
      onSaved={() => navigation.goBack()}
    />
  );
}
