import Plus from 'lucide-react-native/icons/plus';
import Store from 'lucide-react-native/icons/store';
import { Button, CardList, IconTile, ListRow, Screen, StatusLabel, TopBar } from '../../components';
import { useBranchesQuery } from '../../features/branches';
import { joinDetails } from '../../lib/textFormats';

function describeRules({ requireLocation, radiusM, swapNeedsApproval }) {
  return joinDetails(
    requireLocation ? `Clock in within ${radiusM} m` : 'No location check',
    swapNeedsApproval && 'Swaps need approval',
  );
}

export function BranchesScreen({ navigation }) {
  const branchesQuery = useBranchesQuery();

  return (
    <Screen
      isScrollable={false}
      topBar={<TopBar title="Branches" />}
      footer={<Button icon={Plus} label="Add branch" onPress={() => navigation.navigate('NewBranch')} />}
    >
      <CardList
        query={branchesQuery}
        renderItem={(branch) => (
          <ListRow
            title={branch.name}
            titleAccessory={branch.archivedAt && <StatusLabel label="Archived" />}
            subtitle={describeRules(branch)}
            leading={<IconTile icon={Store} tone={branch.archivedAt ? 'neutral' : 'info'} />}
            onPress={() => navigation.navigate('Branch', { id: branch.id })}
          />
        )}
      />
    </Screen>
  );
}
