import { AppText, IconTile, RowGroup, SectionHeader, SwitchRow } from '../../../components';
import { useProfile } from '../../session';
import { PERMISSION_OPTIONS } from '../lib/permissionOptions';

/** Read-only without `onChange`. A flag that the member lacks cannot be switched. */
export function PermissionSwitches({ permissions, onChange }) {
  const ownPermissions = useProfile().membership.permissions;

  function setPermission(permission, isGranted) {
    onChange(isGranted ? [...permissions, permission] : permissions.filter((value) => value !== permission));
  }

  return (
    <>
      <SectionHeader title="What they manage" />
      <AppText variant="caption" color="textMuted">
        Each applies at the person's own branches. Everyone can see the published rota and their own records.
      </AppText>
      <RowGroup>
        {PERMISSION_OPTIONS.map(({ value, label, description, icon, tone }) => (
          <SwitchRow
            key={value}
            label={label}
            hint={description}
            leading={<IconTile icon={icon} tone={tone} size={36} />}
            value={permissions.includes(value)}
            isDisabled={!onChange || !ownPermissions.includes(value)}
            onChange={(isGranted) => setPermission(value, isGranted)}
          />
        ))}
      </RowGroup>
    </>
  );
}
