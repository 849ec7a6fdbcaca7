import { getQueryStatus, ListPlaceholder, Placeholder, QueryView, Screen, TopBar } from '../../components';
import {
  LeaveChangeButtons,
  LeaveDecisionButtons,
  LeaveDetail,
  ProposalButtons,
  useLeaveRequestQuery,
} from '../../features/leave';

function renderFooter(request) {
  if (request.canDecide) return <LeaveDecisionButtons requestId={request.id} />;
  if (request.canAnswer) return <ProposalButtons request={request} />;
  return request.canCancel && <LeaveChangeButtons request={request} />;
}

export function LeaveRequestScreen({ route }) {
  const requestQuery = useLeaveRequestQuery(route.params.id);

  return (
    <Screen
      isRefreshable
      topBar={<TopBar title="Leave request" />}
      footer={getQueryStatus(requestQuery) === 'ready' && renderFooter(requestQuery.data)}
    >
      <QueryView
        query={requestQuery}
        placeholder={
          <>
            <Placeholder height={140} />
            <ListPlaceholder rowCount={3} />
          </>
        }
      >
        {(request) => (
          <>
            <LeaveDetail request={request} />
            {request.canDecide && <LeaveChangeButtons request={request} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
