import { Screen, TopBar } from '../../components';

export function PendingScreen() {
  return <Screen topBar={<TopBar title="My Week" />} />;
}
