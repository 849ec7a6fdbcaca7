import { useMutationState, useQueryClient } from '@tanstack/react-query';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useMemo } from 'react';
import { showErrorToast, showToast } from '../../../components';
import { formatDate } from '../../../lib/dateFormats';
import { getFirstName } from '../../../lib/textFormats';
import { saveShift } from '../api/shiftRequests';
import { rotaKeys } from '../lib/rotaKeys';
import { useRotaMutation } from './useRotaMutation';

function describeMove({ membershipId, date }, { rotaWeek, warnings }) {
  const member = rotaWeek.members.find(({ id }) => id === membershipId);
  const targetText = `Moved to ${member ? getFirstName(member.name) : 'open shifts'}, ${formatDate(date)}.`;
  return [targetText, ...warnings.map(({ message }) => message)].join(' ');
}

function reportRefusal(error) {
  notificationAsync(NotificationFeedbackType.Error);
  showErrorToast(error);
}

/**
 * Returns `moveShift(shift, { membershipId, date })`, and the week's `shifts` with the pending moves applied.
 * A pending move is never written to the cache, so a refetch cannot revert it and a refusal needs no rollback.
 */
export function useShiftMoves(rotaWeek) {
  const queryClient = useQueryClient();

  // Moves are sent one at a time, each with the version that the previous response has cached.
  const { mutateAsync } = useRotaMutation(
    ({ queryKey, shift, target }) => {
      const cachedShift = queryClient.getQueryData(queryKey)?.shifts.find(({ id }) => id === shift.id);
      return saveShift({ ...(cachedShift ?? shift), ...target });
    },
    { mutationKey: rotaKeys.shiftMoves, scope: { id: 'shiftMoves' } },
  );
  const pendingMoves = useMutationState({
    filters: { mutationKey: rotaKeys.shiftMoves, status: 'pending' },
    select: (mutation) => mutation.state.variables,
  });

  const shifts = useMemo(() => {
    const targetsByShiftId = new Map(pendingMoves.map(({ shift, target }) => [shift.id, target]));
    return rotaWeek.shifts.map((shift) =>
      targetsByShiftId.has(shift.id)
        ? { ...shift, ...targetsByShiftId.get(shift.id), state: 'draft', isAssigneeAway: false }
        : shift,
    );
  }, [rotaWeek.shifts, pendingMoves]);

  const sendMove = (shift, target) => mutateAsync({ queryKey: rotaKeys.getWeek(rotaWeek), shift, target });
  const undoMove = (shift) =>
    sendMove(shift, { membershipId: shift.membershipId, date: shift.date }).catch(reportRefusal);

  async function moveShift(shift, target) {
    try {
      const result = await sendMove(shift, target);
      showToast(describeMove(target, result), { label: 'Undo', onPress: () => undoMove(shift) });
    } catch (error) {
      reportRefusal(error);
    }
  }

  return { shifts, moveShift };
}
