import { useNavigation } from '@react-navigation/native';
import Building from 'lucide-react-native/icons/building';
import QrCode from 'lucide-react-native/icons/qr-code';
import { IconTile, ListRow, RowGroup } from '../../../components';

export function AddOrganisationRows() {
  const navigation = useNavigation();
  return (
    <RowGroup>
      <ListRow
        title="Join with a code"
        subtitle="Your team already uses Rotaloom, and has invited you."
        leading={<IconTile icon={QrCode} tone="teal" />}
        onPress={() => navigation.navigate('Join')}
      />
      <ListRow
        title="Create an organisation"
        subtitle="You run the team. Set it up, then invite your staff."
        leading={<IconTile icon={Building} />}
        onPress={() => navigation.navigate('CreateOrganisation')}
      />
    </RowGroup>
  );
}
