import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { Button, ButtonRow, ConfirmSheet } from '../../../components';
import { formatLongDate, formatTimeRange } from '../../../lib/dateFormats';
import { useDeleteShiftMutation } from '../hooks/shiftQueries';

export function ShiftActions({ shift, canLeave, onAddAnother, onDeleted }) {
  const [isConfirming, setIsConfirming] = useState(false);
  const deleteMutation = useDeleteShiftMutation();

  async function deleteShift() {
    await deleteMutation.mutateAsync(shift);
    onDeleted();
  }

  return (
    <>
      <ButtonRow>
        <Button
          isCompact
          variant="secondary"
          icon={Plus}
          label="Add another"
          isDisabled={!canLeave}
          onPress={onAddAnother}
        />
        {shift.canReassign && (
          <Button
            isCompact
            variant="danger"
            icon={Trash}
            label="Delete shift"
            onPress={() => setIsConfirming(true)}
          />
        )}
      </ButtonRow>
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title="Delete this shift?"
          message={`${formatLongDate(shift.date)}, ${formatTimeRange(shift)}. Nothing changes for the team until you publish.`}
          confirmLabel="Delete"
          onConfirm={deleteShift}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
