import { createURL } from 'expo-linking';
import { useState } from 'react';
import { Banner, Button, ConfirmSheet, Sheet, showToast } from '../../../components';
import { CodeCard, formatCode, ShareCodeButtons } from '../../codes';
import { useProfile } from '../../session';
import { formatExpiry } from '../lib/joinCodeFormats';

const INACTIVE_MESSAGES = {
  expired: 'This code has expired. Create a new one to invite more people.',
  suspended:
    "This code doesn't work at the moment. Its branch is archived, or whoever created it can no longer give its role.",
};

/** Shows a shared or personal code, with its copy and share buttons. `onRevoke` returns a promise. */
export function JoinCodeSheet({ joinCode, title, subtitle, onRevoke, onClose }) {
  const { organisation } = useProfile();
  const [isConfirmingRevoke, setIsConfirmingRevoke] = useState(false);
  const { code, status } = joinCode;
  const isActive = status === 'active';
  const link = createURL('join', { queryParams: { code } });
  const invitation = `Join ${organisation.name} on Rotaloom with the code ${formatCode(code)}, or open this link once you have the app: ${link}`;

  async function revokeCode() {
    await onRevoke();
    showToast('Code revoked');
    onClose();
  }

  return (
    <>
      <Sheet
        title={title}
        subtitle={subtitle}
        onClose={onClose}
        footer={
          <>
            {isActive && <ShareCodeButtons code={code} message={invitation} shareLabel="Share link" />}
            <Button
              isCompact
              variant="text"
              label="Revoke code"
              onPress={() => setIsConfirmingRevoke(true)}
            />
          </>
        }
      >
        <CodeCard code={code} link={isActive ? link : undefined} caption={formatExpiry(joinCode)} />
        {!isActive && <Banner tone="warning" message={INACTIVE_MESSAGES[status]} />}
      </Sheet>
      {isConfirmingRevoke && (
        <ConfirmSheet
          isDestructive
          title={`Revoke ${formatCode(code)}?`}
          message="Nobody else will be able to use it. Anyone who has already joined stays in the team."
          confirmLabel="Revoke"
          onConfirm={revokeCode}
          onClose={() => setIsConfirmingRevoke(false)}
        />
      )}
    </>
  );
}
