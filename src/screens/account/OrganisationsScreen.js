import { Screen, SectionHeader, TopBar } from '../../components';
import { UnsentEventsBanner } from '../../features/clock';
import { AddOrganisationRows, LeaveOrganisationControl, MembershipList } from '../../features/organisations';

export function OrganisationsScreen() {
  return (
    <Screen
      isRefreshable
      topBar={<TopBar title="Your organisations" />}
      footer={<LeaveOrganisationControl />}
    >
      <UnsentEventsBanner />
      <MembershipList />
      <SectionHeader title="Add another" />
      <AddOrganisationRows />
    </Screen>
  );
}
