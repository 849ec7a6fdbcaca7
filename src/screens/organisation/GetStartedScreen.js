import { Screen, TopBar } from '../../components';

export function GetStartedScreen() {
  return <Screen topBar={<TopBar title="Get started" />} />;
}
