import { useController } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';
import { getErrorMessage } from '../../../api/ApiError';
import { AppText, Banner, FieldMessage } from '../../../components';
import { useServices } from '../../../services/ServicesContext';
import { useFileUpload } from '../hooks/useFileUpload';
import { isImageType } from '../lib/images';
import { FileSourceButtons } from './FileSourceButtons';
import { UploadCard } from './UploadCard';

function describeIncompleteUpload({ pickedFile, pickStatus, uploadError }) {
  if (uploadError) return "This file hasn't been uploaded. Try again, or remove it.";
  return pickedFile || pickStatus === 'pending' ? 'Wait for the upload to finish.' : null;
}

function UploadFailureBanner({ upload }) {
  const { openSettings } = useServices();
  const { pickStatus, uploadError, retryUpload } = upload;

  if (pickStatus === 'denied') {
    return (
      <Banner
        tone="warning"
        message="Rotaloom needs your permission to use the camera for this photo. You can also choose a photo or file."
        actionLabel="Settings"
        onActionPress={openSettings}
      />
    );
  }
  if (pickStatus === 'error')
    return <Banner tone="danger" message="We couldn't read that. Try another photo or file." />;
  if (!uploadError) return null;
  return (
    <Banner
      tone="danger"
      message={getErrorMessage(uploadError)}
      actionLabel={uploadError.isRetryable ? 'Retry' : undefined}
      onActionPress={retryUpload}
    />
  );
}

/** Uploads a photo or PDF as soon as it is picked. The value is `{ id, name, contentType }`, or null. */
export function FileField({ control, name, label, hint, requiredMessage }) {
  const upload = useFileUpload({ onUploaded: (file) => field.onChange(file) });
  const { pickedFile, pickStatus, uploadError } = upload;
  // An optional field blocks the form too during an upload, so that a picked file is never silently dropped.
  const missingFileMessage = describeIncompleteUpload(upload) ?? requiredMessage;
  const { field, fieldState } = useController({
    control,
    name,
    rules: { required: missingFileMessage ?? false },
  });
  const isErrorStale =
    fieldState.error?.type === 'required' && fieldState.error.message !== missingFileMessage;
  const error = isErrorStale ? undefined : fieldState.error;
  const displayedFile = field.value ?? pickedFile;
  const incompleteStatus = uploadError ? 'failed' : 'uploading';

  function pickFile(source) {
    Keyboard.dismiss();
    upload.pickFile(source);
  }

  function removeFile() {
    upload.discardFile();
    field.onChange(null);
  }

  return (
    <>
      <View role="group" aria-label={label}>
        <AppText variant="caption" color="textMuted" style={styles.label}>
          {label}
        </AppText>
        {displayedFile ? (
          <UploadCard
            name={displayedFile.name}
            imageUri={pickedFile && isImageType(pickedFile.type) ? pickedFile.uri : null}
            status={field.value ? 'uploaded' : incompleteStatus}
            progress={upload.progress}
            onRemove={removeFile}
          />
        ) : (
          <FileSourceButtons
            isLoading={pickStatus === 'pending'}
            isInvalid={Boolean(error)}
            onSelect={pickFile}
          />
        )}
        <FieldMessage error={error} hint={hint} />
      </View>
      <UploadFailureBanner upload={upload} />
    </>
  );
}

const styles = StyleSheet.create({ label: { marginHorizontal: 4, marginBottom: 6 } });
