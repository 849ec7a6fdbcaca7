import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { Banner, Button, ConfirmSheet, showToast } from '../../../components';
import { useDeleteRoleMutation } from '../hooks/roleQueries';

export function RoleDeleteControl({ role, onDeleted }) {
  const deleteMutation = useDeleteRoleMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  async function deleteRole() {
    await deleteMutation.mutateAsync(role.id);
    showToast('Role deleted');
    onDeleted();
  }

  if (!role.canDelete)
    return <Banner message="To delete this role, first give everyone who has it another one." />;
  return (
    <>
      <Button variant="danger" icon={Trash} label="Delete role" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title={`Delete ${role.name}?`}
          message="Nobody has this role. Any join code that gives it will stop working."
          confirmLabel="Delete"
          onConfirm={deleteRole}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
