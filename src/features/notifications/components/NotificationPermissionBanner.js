import BellOff from 'lucide-react-native/icons/bell-off';
import { Banner } from '../../../components';
import { useServices } from '../../../services/ServicesContext';
import { useNotificationPermissionQuery } from '../hooks/preferenceQueries';

export function NotificationPermissionBanner() {
  const { openSettings } = useServices();
  const { data: hasPermission = true } = useNotificationPermissionQuery();
  if (hasPermission) return null;

  return (
    <Banner
      tone="warning"
      icon={BellOff}
      title="Notifications are off on this phone."
      message="You won't get shift reminders or hear when the rota changes."
      actionLabel="Settings"
      onActionPress={openSettings}
    />
  );
}
