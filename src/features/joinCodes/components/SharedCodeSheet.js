import { useRevokeJoinCodeMutation } from '../hooks/joinCodeQueries';
import { formatAccess } from '../lib/joinCodeFormats';
import { JoinCodeSheet } from './JoinCodeSheet';

export function SharedCodeSheet({ joinCode, onClose }) {
  const revokeMutation = useRevokeJoinCodeMutation();
  return (
    <JoinCodeSheet
      joinCode={joinCode}
      title="Join code"
      subtitle={formatAccess(joinCode)}
      onRevoke={() => revokeMutation.mutateAsync(joinCode.id)}
      onClose={onClose}
    />
  );
}
