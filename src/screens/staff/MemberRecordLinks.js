import { useNavigation } from '@react-navigation/native';
import FileClock from 'lucide-react-native/icons/file-clock';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import { Button, Columns } from '../../components';
import { useCanOpenRoute } from './useCanOpenRoute';

export function MemberRecordLinks({ membershipId }) {
  const navigation = useNavigation();
  const canOpenTimesheet = useCanOpenRoute('Timesheet');
  const canOpenLeave = useCanOpenRoute('MemberLeave');
  if (!canOpenTimesheet && !canOpenLeave) return null;

  return (
    <Columns>
      {canOpenTimesheet && (
        <Button
          isCompact
          variant="secondary"
          icon={FileClock}
          label="Timesheet"
          onPress={() => navigation.navigate('Timesheet', { membershipId })}
        />
      )}
      {canOpenLeave && (
        <Button
          isCompact
          variant="secondary"
          icon={TreePalm}
          label="Leave"
          onPress={() => navigation.navigate('MemberLeave', { id: membershipId })}
        />
      )}
    </Columns>
  );
}
