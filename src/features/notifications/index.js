export { InboxButton } from './components/InboxButton';
export { NotificationPermissionBanner } from './components/NotificationPermissionBanner';
export { NotificationRow } from './components/NotificationRow';
export { PreferenceControls } from './components/PreferenceControls';
export { useInboxQuery, useMarkInboxReadMutation, useUnreadCountQuery } from './hooks/inboxQueries';
export { usePreferencesQuery } from './hooks/preferenceQueries';
export { usePushMessages } from './hooks/usePushMessages';
export { useShiftReminders } from './hooks/useShiftReminders';
