import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import { Sheet } from '../sheets/Sheet';
import { DiscardChangesSheet } from './DiscardChangesSheet';
import { FormSubmitContext } from './FormSubmitContext';
import { SubmitButton } from './SubmitButton';
import { useFormSubmit } from './useFormSubmit';

/**
 * A sheet around a react-hook-form `form`. It closes once `onSubmit(values)` resolves, and asks before
 * discarding changes. `notice` stays visible above the submit button.
 */
export function FormSheet({
  form,
  title,
  subtitle,
  submitLabel,
  submitVariant,
  isSubmitDisabled,
  notice,
  onSubmit,
  onClose,
  children,
}) {
  const { isDirty } = useFormState({ control: form.control });
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const submitForm = useFormSubmit(form, async (values) => {
    await onSubmit(values);
    onClose();
  });

  return (
    <>
      <Sheet
        title={title}
        subtitle={subtitle}
        canSwipeToClose={!isDirty}
        onClose={isDirty ? () => setIsConfirmingDiscard(true) : onClose}
        footer={
          <>
            {notice}
            <SubmitButton
              control={form.control}
              label={submitLabel}
              variant={submitVariant}
              isDisabled={isSubmitDisabled}
              onPress={submitForm}
            />
          </>
        }
      >
        <FormSubmitContext value={submitForm}>{children}</FormSubmitContext>
      </Sheet>
      {isConfirmingDiscard && (
        <DiscardChangesSheet onDiscard={onClose} onClose={() => setIsConfirmingDiscard(false)} />
      )}
    </>
  );
}
