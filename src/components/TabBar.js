import { useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';
import { createStyleHook, useTheme } from '../theme';
import { AppText } from './AppText';
import { CountBadge } from './CountBadge';
import { Touchable } from './Touchable';

const BAR_PADDING = 8;
const TAB_HEIGHT = 52;
const SPRING_CONFIG = { duration: 300, dampingRatio: 0.8 };

function Tab({ options, isFocused, onPress }) {
  const styles = useStyles();
  const { tones } = useTheme();
  const { title, tabBarIcon, tabBarBadge } = options;
  const tone = isFocused ? 'brand' : 'neutral';

  return (
    <Touchable
      role="tab"
      aria-selected={isFocused}
      aria-label={tabBarBadge ? `${title}, ${tabBarBadge} waiting` : title}
      onPress={onPress}
      style={styles.tab}
    >
      <View>
        {tabBarIcon({ size: 22, color: tones[tone].foreground })}
        <CountBadge count={tabBarBadge} />
      </View>
      <AppText variant="smallStrong" color={tone} numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {title}
      </AppText>
    </Touchable>
  );
}

/** The `tabBar` of the bottom tab navigator. */
export function TabBar({ state, descriptors, navigation, insets }) {
  const styles = useStyles();
  const tabWidth = (useWindowDimensions().width - 2 * BAR_PADDING) / state.routes.length;
  const indicatorOffset = state.index * tabWidth;
  const indicatorStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(indicatorOffset, SPRING_CONFIG) }],
  }));

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: Math.max(insets.bottom, BAR_PADDING) }]}>
      <Animated.View style={[styles.indicator, { width: tabWidth }, indicatorStyle]} />
      {state.routes.map((route, index) => (
        <Tab
          key={route.key}
          options={descriptors[route.key].options}
          isFocused={index === state.index}
          onPress={() => navigation.navigate(route.name, route.params)}
        />
      ))}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, tones, radii }) => ({
  bar: {
    flexDirection: 'row',
    padding: BAR_PADDING,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  indicator: {
    position: 'absolute',
    top: BAR_PADDING,
    left: BAR_PADDING,
    height: TAB_HEIGHT,
    borderRadius: radii.pill,
    backgroundColor: tones.brand.fill,
  },
  tab: { flex: 1, height: TAB_HEIGHT, alignItems: 'center', justifyContent: 'center', gap: 2 },
}));
