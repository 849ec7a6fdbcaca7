import { getFirstName } from '../../../lib/textFormats';
import { IssueCodeSheet } from '../../codes';
import { useIssuePersonalCodeMutation, useRevokePersonalCodeMutation } from '../hooks/joinCodeQueries';
import { JoinCodeSheet } from './JoinCodeSheet';

/** @param {{ member: { id: string, name: string }, onClose: () => void }} props */
export function PersonalCodeSheet({ member, onClose }) {
  const issueMutation = useIssuePersonalCodeMutation();
  const revokeMutation = useRevokePersonalCodeMutation();
  const firstName = getFirstName(member.name);

  if (!issueMutation.isSuccess) {
    return (
      <IssueCodeSheet
        title="Personal join code"
        message={`${firstName} creates an account and enters this code to take over this profile, with its shifts and history. It works once, so give it only to ${firstName}.`}
        member={member}
        issueMutation={issueMutation}
        onClose={onClose}
      />
    );
  }
  return (
    <JoinCodeSheet
      joinCode={issueMutation.data}
      title="Personal join code"
      subtitle={`Only for ${member.name}`}
      onRevoke={() => revokeMutation.mutateAsync(member.id)}
      onClose={onClose}
    />
  );
}
