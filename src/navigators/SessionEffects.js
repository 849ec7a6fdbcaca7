// Background work that lasts as long as the membership, whichever screen is open.
import { useClockQueueSync } from '../features/clock';
import { useJoinLink } from '../features/joinCodes';
import { useLiveUpdates } from '../features/liveUpdates';
import { usePushMessages, useShiftReminders } from '../features/notifications';

function MembershipEffects() {
  useLiveUpdates();
  usePushMessages();
  return null;
}

function ActiveMembershipEffects() {
  useClockQueueSync();
  useShiftReminders();
  return null;
}

export function SessionEffects({ stage }) {
  useJoinLink();
  return (
    <>
      {['pending', 'active'].includes(stage) && <MembershipEffects />}
      {stage === 'active' && <ActiveMembershipEffects />}
    </>
  );
}
