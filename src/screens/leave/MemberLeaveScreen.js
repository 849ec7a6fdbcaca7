import { ApproverActions, LeaveOverview } from '../../features/leave';
import { useHasPermission } from '../../features/session';
import { MemberSickness } from '../../features/sickness';

export function MemberLeaveScreen({ route }) {
  const { id, date } = route.params;
  const canViewSickness = useHasPermission('staff.view');

  return (
    <LeaveOverview
      key={id}
      membershipId={id}
      initialDate={date}
      listTitle="Requests"
      renderActions={(balance) => balance?.canManage && <ApproverActions balance={balance} />}
      footer={canViewSickness && <MemberSickness membershipId={id} />}
    />
  );
}
