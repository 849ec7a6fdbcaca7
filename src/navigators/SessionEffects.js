// Background work that lasts as long as the membership, whichever screen is open.
import { useClockQueueSync } from '../features/clock';
import { useDownloadCleanup } from '../features/files';
import { useJoinLink } from '../features/joinCodes';
import { useLiveUpdates } from '../features/liveUpdates';
import { usePushMessages, useShiftReminders } from '../features/notifications';
import { useOfflineRota } from '../features/rota';

function MembershipEffects() {
  useLiveUpdates();
  usePushMessages();
  return null;
}

function ActiveMembershipEffects() {
  useClockQueueSync();
  useOfflineRota();
  useDownloadCleanup();
  return null;
}

export function SessionEffects({ stage }) {
  useJoinLink();
  useShiftReminders();
  return (
    <>
      {['pending', 'active'].includes(stage) && <MembershipEffects />}
      {stage === 'active' && <ActiveMembershipEffects />}
    </>
  );
}
