import { getQueryStatus, QueryFallback, Screen, TopBar } from '../../components';
import { PayRulesForm, usePayRulesQuery } from '../../features/payRules';

const TITLE = 'Overtime and pay period';

export function PayRulesScreen({ navigation }) {
  const rulesQuery = usePayRulesQuery();

  if (getQueryStatus(rulesQuery) !== 'ready') {
    return (
      <Screen topBar={<TopBar title={TITLE} />}>
        <QueryFallback query={rulesQuery} />
      </Screen>
    );
  }
  return <PayRulesForm title={TITLE} rules={rulesQuery.data} onSaved={() => navigation.goBack()} />;
}
