import QrCode from 'lucide-react-native/icons/qr-code';
import { IconTile, ListRow, StatusLabel } from '../../../components';
import { formatCode } from '../../codes';
import { formatAccess, formatExpiry } from '../lib/joinCodeFormats';

function describeStatus({ status, autoApprove }) {
  if (status === 'expired') return { label: 'Expired' };
  if (status === 'suspended') return { label: 'Not working', tone: 'warning' };
  return autoApprove ? { label: 'Auto-approve', tone: 'success' } : { label: 'Needs approval', tone: 'info' };
}

export function JoinCodeRow({ joinCode, onPress }) {
  return (
    <ListRow
      title={formatCode(joinCode.code)}
      titleAccessory={<StatusLabel {...describeStatus(joinCode)} />}
      subtitle={`${formatAccess(joinCode)}\n${formatExpiry(joinCode)}`}
      leading={<IconTile icon={QrCode} tone={joinCode.status === 'active' ? 'teal' : 'neutral'} />}
      onPress={onPress}
    />
  );
}
