import { useEffect, useRef } from 'react';
import { getErrorMessage } from '../../api/ApiError';
import { showErrorToast } from '../toasts';

function showSubmitError(form, error) {
  const fieldErrors = Object.entries(error.fieldErrors ?? {}).filter(
    ([name]) => name && form.getValues(name) !== undefined,
  );
  fieldErrors.forEach(([name, message], index) =>
    form.setError(name, { message }, { shouldFocus: index === 0 }),
  );
  if (fieldErrors.length === 0) {
    form.setError('root.submit', {
      type: error.isRetryable ? 'retryable' : 'refused',
      message: getErrorMessage(error),
    });
  }
}

/**
 * Returns the handler that validates a react-hook-form `form` and awaits `onSubmit(values)`. The server's
 * `fieldErrors` go to the fields of the same name; any other failure goes to `SubmitButton`, or to a toast
 * when the form was closed during the request.
 */
export function useFormSubmit(form, onSubmit) {
  // A second tap can arrive before the disabled button has rendered.
  const isSubmittingRef = useRef(false);
  // A sheet's button stays on screen during the closing animation, after the form has unmounted.
  const isMountedRef = useRef(false);
  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  async function submitValues(values) {
    try {
      await onSubmit(values);
    } catch (error) {
      if (isMountedRef.current) showSubmitError(form, error);
      else showErrorToast(error);
    }
  }

  return async function submitForm() {
    if (isSubmittingRef.current || !isMountedRef.current) return;
    isSubmittingRef.current = true;
    form.clearErrors();
    await form.handleSubmit(submitValues)();
    isSubmittingRef.current = false;
  };
}
