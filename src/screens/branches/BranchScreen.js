import { getQueryStatus, QueryFallback, Screen, TopBar } from '../../components';
import { BranchForm, useBranchesQuery } from '../../features/branches';

export function BranchScreen({ navigation, route }) {
  const branchesQuery = useBranchesQuery();

  if (getQueryStatus(branchesQuery) !== 'ready') {
    return (
      <Screen topBar={<TopBar title="Branch" />}>
        <QueryFallback query={branchesQuery} />
      </Screen>
    );
  }
  const branch = branchesQuery.data.find(({ id }) => id === route.params.id);
  return <BranchForm branch={branch} onSaved={() => navigation.goBack()} />;
}
