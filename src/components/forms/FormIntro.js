import { StyleSheet, View } from 'react-native';
import { AppText } from '../AppText';
import { HeroCard } from '../HeroCard';

/** The hero at the top of a first-run form. */
export function FormIntro({ title, message }) {
  return (
    <HeroCard style={styles.hero}>
      <View style={styles.texts}>
        <AppText variant="title" role="heading" color="onHero">
          {title}
        </AppText>
        <AppText color="onHero">{message}</AppText>
      </View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({ hero: { marginBottom: 8 }, texts: { maxWidth: '68%', gap: 4 } });
