import UserCheck from 'lucide-react-native/icons/user-check';
import { useState } from 'react';
import { Button, EmptyState, Screen, TopBar } from '../../components';
import { AddStaffForm } from '../../features/members';
import { formatCount } from '../../lib/numberFormats';

export function AddStaffScreen({ navigation, route }) {
  const [addedMembers, setAddedMembers] = useState(null);

  if (!addedMembers)
    return <AddStaffForm initialBranchId={route.params?.branchId} onAdded={setAddedMembers} />;

  const openRota = () =>
    navigation.popTo('Tabs', {
      screen: 'Rota',
      params: { branchId: addedMembers[0]?.branchIds[0] },
      merge: true,
    });
  // A retry after a lost response adds nobody, because the first request already did.
  const title =
    addedMembers.length > 0
      ? `${formatCount(addedMembers.length, 'person', 'people')} added`
      : 'Already added';

  return (
    <Screen topBar={<TopBar title="Add staff" />}>
      <EmptyState
        icon={UserCheck}
        tone="success"
        title={title}
        message="They're ready for shifts. Open a profile to add a contract or send an invite."
      >
        <Button label="Go to the rota" onPress={openRota} />
        <Button variant="secondary" label="Done" onPress={() => navigation.goBack()} />
      </EmptyState>
    </Screen>
  );
}
