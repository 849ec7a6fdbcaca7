import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useFormState } from 'react-hook-form';
import { Screen } from '../Screen';
import { TopBar } from '../TopBar';
import { DiscardChangesSheet } from './DiscardChangesSheet';
import { FormSubmitContext } from './FormSubmitContext';
import { SubmitButton } from './SubmitButton';
import { useFormSubmit } from './useFormSubmit';

/**
 * A stack screen around a react-hook-form `form`. `onSubmit(values)` saves and then navigates; leaving in
 * any other way asks before discarding changes. `notice` stays visible above the submit button.
 */
export function FormScreen({
  form,
  title,
  subtitle,
  topBarActions,
  submitLabel,
  isSubmitDisabled,
  notice,
  onSubmit,
  children,
}) {
  const navigation = useNavigation();
  const { isDirty } = useFormState({ control: form.control });
  const [blockedAction, setBlockedAction] = useState(null);
  const isSavingRef = useRef(false);

  const submitForm = useFormSubmit(form, async (values) => {
    isSavingRef.current = true;
    try {
      await onSubmit(values);
    } finally {
      isSavingRef.current = false;
    }
  });

  usePreventRemove(isDirty, ({ data }) => {
    if (isSavingRef.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  return (
    <Screen
      showsOfflineNotice={false}
      topBar={
        <TopBar title={title} subtitle={subtitle}>
          {topBarActions}
        </TopBar>
      }
      footer={
        <>
          {notice}
          <SubmitButton
            control={form.control}
            label={submitLabel}
            isDisabled={isSubmitDisabled}
            onPress={submitForm}
          />
        </>
      }
    >
      <FormSubmitContext value={submitForm}>{children}</FormSubmitContext>
      {blockedAction && (
        <DiscardChangesSheet
          onDiscard={() => navigation.dispatch(blockedAction)}
          onClose={() => setBlockedAction(null)}
        />
      )}
    </Screen>
  );
}
