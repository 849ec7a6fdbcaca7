import { useFormState } from 'react-hook-form';
import { Banner } from '../Banner';
import { Button } from '../Button';

/** A form's main button, under the error that belongs to no field. */
export function SubmitButton({ control, onPress, ...buttonProps }) {
  const { errors, isSubmitting } = useFormState({ control });
  const submitError = errors.root?.submit;

  return (
    <>
      {submitError && (
        <Banner
          tone="danger"
          message={submitError.message}
          actionLabel={submitError.type === 'retryable' ? 'Retry' : undefined}
          onActionPress={onPress}
        />
      )}
      <Button {...buttonProps} isLoading={isSubmitting} onPress={onPress} />
    </>
  );
}
