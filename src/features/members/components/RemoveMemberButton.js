import Archive from 'lucide-react-native/icons/archive';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Lock from 'lucide-react-native/icons/lock';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useState } from 'react';
import { Button, ConfirmSheet, IconTile, ListRow, RowGroup, showToast } from '../../../components';
import { getFirstName } from '../../../lib/textFormats';
import { useRemoveMemberMutation } from '../hooks/memberQueries';

const EFFECTS = [
  {
    icon: Lock,
    tone: 'danger',
    title: 'They lose access now',
    subtitle: 'Pending leave and swaps are cancelled.',
  },
  {
    icon: CalendarX,
    tone: 'warning',
    title: 'Their future shifts become open',
    subtitle: 'On published rotas too.',
  },
  {
    icon: Archive,
    tone: 'success',
    title: 'Their history stays',
    subtitle: 'Hours and expenses are kept for payroll.',
  },
];

export function RemoveMemberButton({ member, onRemoved }) {
  const removeMutation = useRemoveMemberMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  async function removeMember() {
    await removeMutation.mutateAsync(member.id);
    showToast(`${getFirstName(member.name)} is now under Former staff`);
    onRemoved();
  }

  return (
    <>
      <Button
        variant="danger"
        icon={UserMinus}
        label="Remove from the team"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title={`Remove ${member.name}?`}
          message="You can reinstate them later."
          confirmLabel="Remove"
          onConfirm={removeMember}
          onClose={() => setIsConfirming(false)}
        >
          <RowGroup>
            {EFFECTS.map(({ icon, tone, title, subtitle }) => (
              <ListRow
                key={title}
                title={title}
                subtitle={subtitle}
                leading={<IconTile icon={icon} tone={tone} size={36} />}
              />
            ))}
          </RowGroup>
        </ConfirmSheet>
      )}
    </>
  );
}
