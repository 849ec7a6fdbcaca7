import { Screen, TopBar } from '../../components';

export function ClockScreen() {
  return <Screen topBar={<TopBar title="Clock" />} />;
}
