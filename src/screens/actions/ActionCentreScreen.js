import { Screen, TopBar } from '../../components';

export function ActionCentreScreen() {
  return <Screen topBar={<TopBar title="Action Centre" />} />;
}
