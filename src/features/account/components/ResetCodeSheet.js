import { AppText, Sheet } from '../../../components';
import { getFirstName } from '../../../lib/textFormats';
import { CodeCard, formatCode, IssueCodeSheet, ShareCodeButtons } from '../../codes';
import { useIssueResetCodeMutation } from '../hooks/accountMutations';

/** @param {{ member: { id: string, name: string }, onClose: () => void }} props */
export function ResetCodeSheet({ member, onClose }) {
  const issueMutation = useIssueResetCodeMutation();
  const firstName = getFirstName(member.name);

  if (!issueMutation.isSuccess) {
    return (
      <IssueCodeSheet
        title="Password reset code"
        message={`This code lets ${firstName} choose a new password. It works once, for an hour. Make sure it's really ${firstName} who is asking.`}
        member={member}
        issueMutation={issueMutation}
        onClose={onClose}
      />
    );
  }

  const { code, email, localExpiry } = issueMutation.data;
  const instructions = `On Rotaloom's sign-in screen, tap “Forgotten your password?” and enter ${email} with this code.`;
  return (
    <Sheet
      title="Password reset code"
      subtitle={`Only for ${member.name}`}
      footer={
        <ShareCodeButtons
          code={code}
          message={`${formatCode(code)}\n${instructions}`}
          shareLabel="Share code"
        />
      }
      onClose={onClose}
    >
      <CodeCard code={code} caption={`Works once, until ${localExpiry.time}`} />
      <AppText color="textMuted">{instructions}</AppText>
    </Sheet>
  );
}
