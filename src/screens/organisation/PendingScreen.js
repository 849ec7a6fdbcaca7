import Hourglass from 'lucide-react-native/icons/hourglass';
import { EmptyState, Screen, TopBar } from '../../components';
import { LeaveOrganisationControl } from '../../features/organisations';
import { useProfile } from '../../features/session';

export function PendingScreen() {
  const { organisation } = useProfile();
  return (
    <Screen isRefreshable topBar={<TopBar title="My Week" subtitle={organisation.name} />}>
      <EmptyState
        icon={Hourglass}
        tone="warning"
        title="Waiting for approval"
        message={`We've told the managers at ${organisation.name}. Your week will appear here as soon as they let you in.`}
      >
        <LeaveOrganisationControl />
      </EmptyState>
    </Screen>
  );
}
