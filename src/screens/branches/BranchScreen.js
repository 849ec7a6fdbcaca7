import SearchX from 'lucide-react-native/icons/search-x';
import { EmptyState, QueryView, Screen, TopBar } from '../../components';
import { BranchForm, useBranchesQuery } from '../../features/branches';

export function BranchScreen({ navigation, route }) {
  const branchesQuery = useBranchesQuery();
  const branch = branchesQuery.data?.find(({ id }) => id === route.params.id);

  if (branch) return <BranchForm branch={branch} onSaved={() => navigation.goBack()} />;
  return (
    <Screen topBar={<TopBar title="Branch" />}>
      <QueryView query={branchesQuery}>
        {() => <EmptyState icon={SearchX} tone="neutral" title="We couldn't find that branch" />}
      </QueryView>
    </Screen>
  );
}
