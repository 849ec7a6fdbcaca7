import KeyRound from 'lucide-react-native/icons/key-round';
import Pencil from 'lucide-react-native/icons/pencil';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Button,
  Card,
  IconTile,
  ListRow,
  MemberAvatar,
  RowGroup,
  Screen,
  TopBar,
} from '../../components';
import { AccountDetailsSheet, ChangePasswordSheet, DeleteAccountSheet } from '../../features/account';
import { useProfile } from '../../features/session';

export function AccountScreen({ navigation }) {
  const { user, membership } = useProfile();
  const [openSheetName, setOpenSheetName] = useState(null);
  const closeSheet = () => setOpenSheetName(null);

  return (
    <Screen topBar={<TopBar title="Account" />}>
      <Card style={styles.summary}>
        <MemberAvatar name={user.name} size={72} />
        <View style={styles.details}>
          <AppText variant="subtitle" align="center">
            {user.name}
          </AppText>
          <AppText color="textMuted" align="center">
            {user.email}
          </AppText>
          {Boolean(membership?.phone) && (
            <AppText color="textMuted" align="center">
              {membership.phone}
            </AppText>
          )}
        </View>
        <Button
          isCompact
          variant="tinted"
          icon={Pencil}
          label="Edit details"
          onPress={() => setOpenSheetName('details')}
        />
      </Card>
      <RowGroup>
        <ListRow
          title="Change password"
          leading={<IconTile icon={KeyRound} tone="violet" size={36} />}
          onPress={() => setOpenSheetName('password')}
        />
        <ListRow
          title="Your data"
          leading={<IconTile icon={ShieldCheck} tone="teal" size={36} />}
          onPress={() => navigation.navigate('Privacy')}
        />
      </RowGroup>
      <RowGroup>
        <ListRow
          title="Delete account"
          titleColor="danger"
          leading={<IconTile icon={Trash} tone="danger" size={36} />}
          onPress={() => setOpenSheetName('deletion')}
        />
      </RowGroup>
      {openSheetName === 'details' && <AccountDetailsSheet onClose={closeSheet} />}
      {openSheetName === 'password' && <ChangePasswordSheet onClose={closeSheet} />}
      {openSheetName === 'deletion' && <DeleteAccountSheet onClose={closeSheet} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', paddingVertical: 24 },
  details: { alignSelf: 'stretch', gap: 2 },
});
