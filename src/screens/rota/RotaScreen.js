import { Screen, TopBar } from '../../components';

export function RotaScreen() {
  return <Screen topBar={<TopBar title="Rota" />} />;
}
