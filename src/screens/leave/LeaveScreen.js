import { Screen, TopBar } from '../../components';

export function LeaveScreen() {
  return <Screen topBar={<TopBar title="Leave" />} />;
}
