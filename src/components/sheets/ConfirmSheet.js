import { useState } from 'react';
import { getErrorMessage } from '../../api/ApiError';
import { AppText } from '../AppText';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { Sheet } from './Sheet';

/** Awaits `onConfirm` and then calls `onClose`. When `onConfirm` rejects, it stays open and shows the error. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  onConfirm,
  onClose,
  children,
}) {
  const [isPending, setIsPending] = useState(false);
  const [errorMessage, setErrorMessage] = useState(null);

  async function confirmAction() {
    setIsPending(true);
    try {
      await onConfirm();
      onClose();
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
      setIsPending(false);
    }
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <>
          {errorMessage && <Banner tone="danger" message={errorMessage} />}
          <Button
            variant={isDestructive ? 'danger' : 'primary'}
            label={confirmLabel}
            isLoading={isPending}
            onPress={confirmAction}
          />
          <Button variant="secondary" label={cancelLabel} onPress={onClose} />
        </>
      }
    >
      <AppText color="textMuted">{message}</AppText>
      {children}
    </Sheet>
  );
}
