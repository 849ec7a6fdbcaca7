import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { getErrorMessage } from '../api/ApiError';
import { createStyleHook, GUTTER, MIN_TOUCH_SIZE, useTheme } from '../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 6000;

function presentToast(type, message, action) {
  const visibilityTime = type === 'error' || action ? LONG_DURATION_MS : SHORT_DURATION_MS;
  Toast.show({ type, text1: message, props: { action }, visibilityTime });
  AccessibilityInfo.announceForAccessibility(message);
}

/** @param {{ label: string, onPress: () => void }} [action] Such as Undo. */
export const showToast = (message, action) => presentToast('success', message, action);

/** Shows an error, or a message for the user. */
export function showErrorToast(error) {
  presentToast('error', typeof error === 'string' ? error : getErrorMessage(error));
}

function ToastCard({ message, action, isError }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const Icon = isError ? CircleAlert : CircleCheck;
  const textColor = isError ? 'onBadge' : 'surface';

  function runAction() {
    Toast.hide();
    action.onPress();
  }

  return (
    <View style={[styles.card, isError && styles.errorCard, !action && styles.passiveCard]}>
      <Icon size={18} color={colors[textColor]} />
      <AppText variant="captionStrong" color={textColor} style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Touchable onPress={runAction} style={styles.action}>
          <AppText variant="bodyStrong" color={textColor} style={styles.actionLabel}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const TOAST_RENDERERS = {
  success: ({ text1, props }) => <ToastCard message={text1} action={props.action} />,
  error: ({ text1 }) => <ToastCard message={text1} isError />,
};

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_RENDERERS} topOffset={insets.top + 8} />;
}

const useStyles = createStyleHook(({ colors, radii, shadows }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginHorizontal: GUTTER,
    paddingHorizontal: 16,
    borderRadius: radii.card,
    backgroundColor: colors.text,
    boxShadow: shadows.raised,
  },
  errorCard: { backgroundColor: colors.badge },
  passiveCard: { pointerEvents: 'none' },
  message: { flexShrink: 1, paddingVertical: 14 },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  actionLabel: { textDecorationLine: 'underline' },
}));
