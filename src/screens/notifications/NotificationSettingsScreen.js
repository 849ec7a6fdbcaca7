import { ListPlaceholder, QueryView, Screen, TopBar } from '../../components';
import {
  NotificationPermissionBanner,
  PreferenceControls,
  usePreferencesQuery,
} from '../../features/notifications';

export function NotificationSettingsScreen() {
  const preferencesQuery = usePreferencesQuery();

  return (
    <Screen isRefreshable topBar={<TopBar title="Notifications" />}>
      <NotificationPermissionBanner />
      <QueryView query={preferencesQuery} placeholder={<ListPlaceholder rowCount={9} />}>
        {(preferences) => <PreferenceControls preferences={preferences} />}
      </QueryView>
    </Screen>
  );
}
