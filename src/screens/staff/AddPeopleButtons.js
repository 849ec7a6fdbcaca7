import { useNavigation } from '@react-navigation/native';
import QrCode from 'lucide-react-native/icons/qr-code';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { Button, Columns } from '../../components';
import { useCanOpenRoute } from './useCanOpenRoute';

export function AddPeopleButtons({ branchId }) {
  const navigation = useNavigation();
  const canAdd = useCanOpenRoute('AddStaff');
  const canInvite = useCanOpenRoute('JoinCodes');
  if (!canAdd && !canInvite) return null;

  return (
    <Columns>
      {canAdd && (
        <Button
          isCompact
          variant="tinted"
          icon={UserPlus}
          label="Add staff"
          onPress={() => navigation.navigate('AddStaff', { branchId: branchId ?? undefined })}
        />
      )}
      {canInvite && (
        <Button
          isCompact
          variant="secondary"
          icon={QrCode}
          label="Invite"
          onPress={() => navigation.navigate('JoinCodes')}
        />
      )}
    </Columns>
  );
}
