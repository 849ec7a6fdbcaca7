// Background work that lasts as long as the membership, whichever screen is open.
import { useClockQueueSync } from '../features/clock';
import { useDownloadCleanup } from '../features/files';
import { useJoinLink } from '../features/joinCodes';
import { useLiveUpdates } from '../features/liveUpdates';
import { useMyWeekQuery } from '../features/myWeek';
import { usePushMessages, useShiftReminders } from '../features/notifications';
import { useOfflineRota } from '../features/rota';
import { useSessionRevocation } from '../features/session';
import { useTasksPrefetch } from '../features/tasks';

function MembershipEffects() {
  useLiveUpdates();
  usePushMessages();
  return null;
}

function ActiveMembershipEffects() {
  useClockQueueSync();
  // These queries stay cached for offline use even when their screens are never opened.
  useMyWeekQuery();
  useOfflineRota();
  useTasksPrefetch();
  useDownloadCleanup();
  return null;
}

export function SessionEffects({ stage }) {
  useSessionRevocation();
  useJoinLink();
  useShiftReminders();
  return (
    <>
      {['pending', 'active'].includes(stage) && <MembershipEffects />}
      {stage === 'active' && <ActiveMembershipEffects />}
    </>
  );
}
