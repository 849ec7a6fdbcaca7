import { StyleSheet, View } from 'react-native';
import { AppText, BrandMark, Button, HeroCard, Screen } from '../../components';

export function WelcomeScreen({ navigation }) {
  return (
    <Screen
      showsOfflineNotice={false}
      footer={
        <>
          <Button label="Create account" onPress={() => navigation.navigate('SignUp')} />
          <Button variant="secondary" label="Sign in" onPress={() => navigation.navigate('SignIn')} />
        </>
      }
    >
      <HeroCard hasWatermark={false} style={styles.hero} contentStyle={styles.heroContent}>
        <BrandMark size={112} />
        <AppText variant="display" color="onHero">
          Rotaloom
        </AppText>
      </HeroCard>
      <View style={styles.texts}>
        <AppText variant="display" role="heading">
          {'Your team’s week,\nall in one place'}
        </AppText>
        <AppText color="textMuted">See your shifts, clock in and book leave from your phone.</AppText>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 2, marginTop: 8 },
  heroContent: { alignItems: 'center', justifyContent: 'center' },
  texts: { flexGrow: 1, gap: 12, paddingHorizontal: 8, paddingTop: 18 },
});
