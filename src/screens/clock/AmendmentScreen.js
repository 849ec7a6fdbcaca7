import { getQueryStatus, QueryView, Screen, TopBar } from '../../components';
import {
  AmendmentDecisionButtons,
  AmendmentDetail,
  RecordPlaceholder,
  useAmendmentQuery,
  WithdrawAmendmentButton,
} from '../../features/timeEntries';

export function AmendmentScreen({ navigation, route }) {
  const amendmentQuery = useAmendmentQuery(route.params.id);
  const amendment = getQueryStatus(amendmentQuery) === 'ready' ? amendmentQuery.data : undefined;

  function renderFooter() {
    if (amendment?.canDecide) return <AmendmentDecisionButtons amendment={amendment} />;
    return (
      amendment?.canWithdraw && (
        <WithdrawAmendmentButton amendment={amendment} onWithdrawn={() => navigation.goBack()} />
      )
    );
  }

  return (
    <Screen
      isRefreshable
      topBar={<TopBar title={amendment?.timeEntryId === null ? 'Missing entry' : 'Amendment'} />}
      footer={renderFooter()}
    >
      <QueryView query={amendmentQuery} placeholder={<RecordPlaceholder />}>
        {() => <AmendmentDetail amendment={amendment} />}
      </QueryView>
    </Screen>
  );
}
