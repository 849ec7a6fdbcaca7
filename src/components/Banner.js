import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';
import { createStyleHook, MIN_TOUCH_SIZE, useTheme } from '../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const ICONS_BY_TONE = { danger: CircleAlert, warning: TriangleAlert, success: CircleCheck };

/** A tinted message. `title` is a bold first sentence. */
export function Banner({
  tone = 'info',
  icon: Icon = ICONS_BY_TONE[tone] ?? Info,
  title,
  message,
  actionLabel,
  onActionPress,
  style,
}) {
  const styles = useStyles();
  const { fill, foreground } = useTheme().tones[tone];

  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.banner, { backgroundColor: fill }, style]}
    >
      <Icon size={18} color={foreground} />
      <AppText variant="caption" color={tone} style={styles.text}>
        {Boolean(title) && <AppText variant="captionStrong" color={tone}>{`${title} `}</AppText>}
        {message}
      </AppText>
      {Boolean(actionLabel) && (
        <Touchable onPress={onActionPress} style={styles.action}>
          <AppText variant="captionStrong" color={tone} style={styles.actionLabel}>
            {actionLabel}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ radii }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    borderRadius: radii.field,
  },
  text: { flex: 1, paddingVertical: 11 },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  actionLabel: { textDecorationLine: 'underline' },
}));
