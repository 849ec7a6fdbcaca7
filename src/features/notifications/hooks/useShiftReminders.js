import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useServices } from '../../../services/ServicesContext';
import { useProfile } from '../../session';
import { fetchShiftReminders } from '../api/notificationRequests';
import { notificationKeys } from '../lib/notificationKeys';
import { useNotificationPermissionQuery } from './preferenceQueries';

const NO_REMINDERS = [];

/**
 * Keeps the phone's reminders equal to the server's list, and cancels them without an active membership.
 * Unmounting cancels nothing, because Android also unmounts the app when its activity is destroyed.
 */
export function useShiftReminders() {
  const { reminders } = useServices();
  const isActiveMember = useProfile()?.membership?.status === 'active';
  const { data: hasPermission } = useNotificationPermissionQuery();
  const remindersQuery = useQuery({
    queryKey: notificationKeys.reminders,
    queryFn: fetchShiftReminders,
    enabled: isActiveMember,
    meta: { topics: ['rota', 'absences', 'organisation', 'notifications'] },
  });
  // Undefined after an offline launch, when the reminders that are already scheduled stay.
  const shiftReminders = isActiveMember ? remindersQuery.data : NO_REMINDERS;

  // `hasPermission` is a dependency because nothing is scheduled without it.
  useEffect(() => {
    if (!shiftReminders) return;
    reminders
      .replaceReminders(shiftReminders)
      .catch((error) => console.warn('replaceReminders failed', error));
  }, [reminders, shiftReminders, hasPermission]);
}
