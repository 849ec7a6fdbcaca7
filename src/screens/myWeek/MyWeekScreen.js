import { Screen, TopBar } from '../../components';

export function MyWeekScreen() {
  return <Screen topBar={<TopBar title="My Week" />} />;
}
