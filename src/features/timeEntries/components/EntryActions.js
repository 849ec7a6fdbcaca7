import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { Button, ButtonRow, IconButton, showErrorToast, showToast } from '../../../components';
import { useApproveEntriesMutation, useVoidEntryMutation } from '../hooks/timeQueries';
import { hasOverlap } from '../lib/entryFlags';
import { ReasonSheet } from './ReasonSheet';

function getEditLabel({ canCorrect, status }) {
  if (!canCorrect) return 'Request amendment';
  return status === 'open' ? 'Set finish time' : 'Edit times';
}

/** The footer of an entry that the member can correct or ask to amend. */
export function EntryActions({ entry }) {
  const navigation = useNavigation();
  const approveMutation = useApproveEntriesMutation();

  function approveEntry() {
    approveMutation.mutate([entry.id], {
      onSuccess: () => showToast('Entry approved'),
      onError: showErrorToast,
    });
  }

  return (
    <ButtonRow>
      <Button
        variant="secondary"
        icon={Pencil}
        label={getEditLabel(entry)}
        onPress={() => navigation.navigate('EditTimeEntry', { id: entry.id })}
      />
      {entry.canApprove && (
        <Button icon={Check} label="Approve" isLoading={approveMutation.isPending} onPress={approveEntry} />
      )}
      {entry.canCorrect && hasOverlap(entry) && <VoidEntryButton entry={entry} showsLabel />}
    </ButtonRow>
  );
}

export function VoidEntryButton({ entry, showsLabel = false }) {
  const voidMutation = useVoidEntryMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const buttonProps = { icon: Trash, label: 'Remove entry', onPress: () => setIsConfirming(true) };

  async function voidEntry({ reason }) {
    await voidMutation.mutateAsync({ id: entry.id, reason });
    showToast('Entry removed');
  }

  return (
    <>
      {showsLabel ? <Button variant="danger" {...buttonProps} /> : <IconButton {...buttonProps} />}
      {isConfirming && (
        <ReasonSheet
          memberName={entry.memberName}
          title="Remove this entry?"
          subtitle="Its hours stop counting. Its history is kept."
          submitLabel="Remove entry"
          onSubmit={voidEntry}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
