import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components';

export function HeroTexts({ caption, headline, detail }) {
  return (
    <View accessible style={styles.texts}>
      <AppText variant="captionStrong" color="onHero">
        {caption}
      </AppText>
      <AppText variant="display" color="onHero" maxFontSizeMultiplier={1.3}>
        {headline}
      </AppText>
      <AppText color="onHero" style={styles.detail}>
        {detail}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  texts: { gap: 2 },
  // Wraps `detail` before the watermark of HeroCard, which lowers the text's contrast.
  detail: { marginRight: 96 },
});
