import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Banner,
  BrandMark,
  Button,
  HeroCard,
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
      <HeroCard hasWatermark={false} style={styles.hero} contentStyle={styles.heroContent}>
        <BrandMark size={64} />
        <View style={styles.heroTexts}>
          <AppText
            variant="display"
            color="onHero"
            align="center"
            role="heading"
          >{`Hello, ${getFirstName(user.name)}`}</AppText>
          <AppText variant="bodyStrong" color="onHero" align="center">
            {hasMemberships ? 'Choose an organisation.' : "Let's find your team."}
          </AppText>
        </View>
      </HeroCard>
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
      <RowGroup>
        <ListRow
          title="Your account"
          subtitle={user.email}
          leading={<MemberAvatar name={user.name} />}
          onPress={() => navigation.navigate('Account')}
        />
      </RowGroup>
      <Button isCompact variant="text" label="Sign out" onPress={() => signOutMutation.mutate()} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, marginVertical: 8 },
  heroContent: { alignItems: 'center', justifyContent: 'center' },
  heroTexts: { gap: 4 },
});
