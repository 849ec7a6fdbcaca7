import { useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { StyleSheet, View } from 'react-native';
import { GUTTER, MIN_TOUCH_SIZE, useTheme } from '../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Touchable } from './Touchable';
import { useIsTabScreen } from './useIsTabScreen';

/**
 * A large title on a tab, and a centred title with a back button elsewhere. `children` are icon buttons.
 * With `onSubtitlePress` the subtitle is a picker, such as the branch.
 */
export function TopBar({ title, subtitle, onSubtitlePress, children }) {
  const { colors } = useTheme();
  const navigation = useNavigation();
  const isTabScreen = useIsTabScreen();
  const TitleContainer = onSubtitlePress ? Touchable : View;

  return (
    <View style={styles.bar}>
      {!isTabScreen && <IconButton icon={ChevronLeft} label="Back" onPress={() => navigation.goBack()} />}
      <TitleContainer
        aria-label={onSubtitlePress && `${subtitle}, change`}
        onPress={onSubtitlePress}
        style={[styles.titles, !isTabScreen && styles.centredTitles]}
      >
        {Boolean(subtitle) && (
          <View style={styles.subtitleLine}>
            <AppText variant="caption" color="textMuted" numberOfLines={1} style={styles.subtitle}>
              {subtitle}
            </AppText>
            {onSubtitlePress && <ChevronDown size={14} color={colors.textMuted} style={styles.chevron} />}
          </View>
        )}
        <AppText
          variant={isTabScreen ? 'title' : 'heading'}
          role="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
        >
          {title}
        </AppText>
      </TitleContainer>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: 66,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingVertical: 8,
  },
  titles: { flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  centredTitles: { flexDirection: 'column-reverse', alignItems: 'center' },
  subtitleLine: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 2 },
  chevron: { flexShrink: 0 },
  subtitle: { flexShrink: 1 },
  actions: { minWidth: MIN_TOUCH_SIZE, flexDirection: 'row', gap: 8 },
});
