import { StyleSheet, View } from 'react-native';
import {
  Banner,
  Button,
  FormIntro,
  ListRow,
  MemberAvatar,
  RowGroup,
  Screen,
  SectionHeader,
} from '../../components';
import { AddOrganisationRows, MembershipList } from '../../features/organisations';
import { useProfile, useSignOutMutation } from '../../features/session';
import { getFirstName } from '../../lib/textFormats';

export function GetStartedScreen({ navigation }) {
  const { user, memberships, wasRemoved } = useProfile();
  const signOutMutation = useSignOutMutation();
  const hasMemberships = memberships.length > 0;

  return (
    <Screen isRefreshable>
      <View style={styles.intro}>
        <FormIntro
          title={`Hello, ${getFirstName(user.name)}`}
          message={
            hasMemberships
              ? 'Choose an organisation to open.'
              : 'Join your team, or set one up. It only takes a minute.'
          }
        />
      </View>
      {wasRemoved && (
        <Banner
          tone="warning"
          title="You don't have access to that organisation now."
          message="If that's a mistake, speak to your manager."
        />
      )}
      {hasMemberships && (
        <>
          <SectionHeader title="Your organisations" />
          <MembershipList />
        </>
      )}
      <SectionHeader title={hasMemberships ? 'Add another' : 'Get started'} />
      <AddOrganisationRows />
      <View style={styles.account}>
        <RowGroup>
          <ListRow
            title="Your account"
            subtitle={user.email}
            leading={<MemberAvatar name={user.name} />}
            onPress={() => navigation.navigate('Account')}
          />
        </RowGroup>
        <Button isCompact variant="text" label="Sign out" onPress={() => signOutMutation.mutate()} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ intro: { marginTop: 12 }, account: { gap: 8, marginTop: 'auto' } });
