import { ListRow, MemberAvatar, StatusLabel } from '../../../components';
import { joinDetails } from '../../../lib/textFormats';
import { SwapShiftRow } from './SwapShiftRow';

export function SwapOptionRow({ option, fromShift, onPress }) {
  const { toMember, toShift, isRoleMismatch } = option;
  const roleLabel = isRoleMismatch && <StatusLabel tone="warning" label="Different role" />;
  if (!toShift) {
    return (
      <ListRow
        leading={<MemberAvatar name={toMember.name} />}
        title={toMember.name}
        titleAccessory={roleLabel}
        onPress={onPress}
      />
    );
  }
  const subtitle = joinDetails(
    toMember?.name ?? 'Open shift',
    toShift.label,
    toShift.branchName !== fromShift.branchName && toShift.branchName,
  );
  return <SwapShiftRow shift={toShift} subtitle={subtitle} titleAccessory={roleLabel} onPress={onPress} />;
}
