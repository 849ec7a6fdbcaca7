import * as Haptics from 'expo-haptics';
import { usePressDebounce } from '../../../lib/usePressDebounce';
import { useServices } from '../../../services/ServicesContext';
import { useProfile } from '../../session';
import { findLocationProblem } from '../lib/findLocationProblem';
import { useClockQueue } from './queueHooks';

/** @param {object} clock From `useClock`. */
export function useClockTaps({ openEntry, dueShift }) {
  const membershipId = useProfile().membership.id;
  const { location } = useServices();
  const queue = useClockQueue();
  const { isDebouncing, startDebounce } = usePressDebounce();

  function recordTap(type, values) {
    const eventId = queue.addEvent({ type, membershipId, entryId: openEntry?.id, ...values });
    startDebounce();
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
    return eventId;
  }

  async function recordClockIn(branch) {
    const eventId = recordTap('clockIn', {
      branchId: branch.id,
      shiftId: dueShift?.branchId === branch.id ? dueShift.id : undefined,
      pendingInput: branch.requireLocation ? 'position' : null,
    });
    if (!branch.requireLocation) return;
    const position = await location.getCurrentPosition();
    queue.completeEvent(eventId, {
      position,
      pendingInput: findLocationProblem(branch, position) ? 'reason' : null,
    });
  }

  return { recordTap, recordClockIn, isDebouncing };
}
