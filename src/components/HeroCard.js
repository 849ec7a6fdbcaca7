import { LinearGradient } from 'expo-linear-gradient';
import { View } from 'react-native';
import { createStyleHook, useTheme } from '../theme';
import { BrandMark } from './BrandMark';

/** The gradient card. Text on it uses the colour `onHero`, and stays clear of the light bottom right corner. */
export function HeroCard({ children, hasWatermark = true, style, contentStyle }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={[styles.shadow, style]}>
      <LinearGradient
        colors={colors.heroGradient}
        locations={[0, 0.55, 1]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={[styles.gradient, contentStyle]}
      >
        {hasWatermark && (
          <View style={styles.watermark}>
            <BrandMark size={120} />
          </View>
        )}
        {children}
      </LinearGradient>
    </View>
  );
}

const useStyles = createStyleHook(({ radii, shadows }) => ({
  shadow: { borderRadius: radii.hero, boxShadow: shadows.hero },
  gradient: { flexGrow: 1, padding: 20, gap: 16, borderRadius: radii.hero, overflow: 'hidden' },
  watermark: { position: 'absolute', top: 0, right: -4, opacity: 0.2 },
}));
