import { getErrorMessage } from '../../../api/ApiError';
import { AppText, Banner, Button, Sheet } from '../../../components';

/** Explains a one-time code before `issueMutation` creates it for `member`. */
export function IssueCodeSheet({ title, message, member, issueMutation, onClose }) {
  return (
    <Sheet
      title={title}
      subtitle={member.name}
      onClose={onClose}
      footer={
        <>
          {issueMutation.isError && <Banner tone="danger" message={getErrorMessage(issueMutation.error)} />}
          <Button
            label="Get code"
            isLoading={issueMutation.isPending}
            onPress={() => issueMutation.mutate(member.id)}
          />
        </>
      }
    >
      <AppText color="textMuted">{message}</AppText>
    </Sheet>
  );
}
