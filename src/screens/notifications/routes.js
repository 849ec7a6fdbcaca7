import { InboxScreen } from './InboxScreen';
import { NotificationSettingsScreen } from './NotificationSettingsScreen';

export const notificationRoutes = [
  { name: 'Inbox', path: 'inbox', component: InboxScreen },
  { name: 'NotificationSettings', path: 'notification-settings', component: NotificationSettingsScreen },
];
