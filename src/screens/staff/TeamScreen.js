import { Screen, TopBar } from '../../components';

export function TeamScreen() {
  return <Screen topBar={<TopBar title="Team" />} />;
}
