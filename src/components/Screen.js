import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useState } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsOnline } from '../api/connectivity';
import { createStyleHook, GUTTER } from '../theme';
import { Banner } from './Banner';
import { useIsTabScreen } from './useIsTabScreen';
import { useRefreshControl } from './useRefreshControl';

// Leaves room for a field's error message between the caret and the footer.
const FOCUSED_FIELD_MARGIN = 48;

/**
 * The frame of every screen: safe areas, the offline notice, scrolling, and a `footer` above the keyboard.
 *
 * @param {object} props
 * @param {boolean} [props.isScrollable] False when the child scrolls itself; it then has no padding.
 * @param {boolean} [props.isRefreshable] Adds pull to refresh.
 * @param {boolean} [props.showsOfflineNotice] False when the screen explains being offline itself.
 */
export function Screen({
  topBar,
  footer,
  isScrollable = true,
  isRefreshable = false,
  showsOfflineNotice = true,
  children,
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomInset = useIsTabScreen() ? 0 : insets.bottom;
  const isOnline = useIsOnline();
  const refreshControl = useRefreshControl();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: bottomInset }]}>
      {topBar}
      {!isOnline && showsOfflineNotice && (
        <Banner
          icon={CloudOff}
          title="You're offline."
          message="This may be out of date."
          style={styles.offlineNotice}
        />
      )}
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={footerHeight + FOCUSED_FIELD_MARGIN}
          keyboardShouldPersistTaps="handled"
          refreshControl={isRefreshable ? refreshControl : undefined}
          style={styles.body}
          contentContainerStyle={styles.content}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={styles.body}>{children}</View>
      )}
      {footer && (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <View style={styles.footer} onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  offlineNotice: { marginHorizontal: GUTTER, marginBottom: 8 },
  body: { flex: 1 },
  content: { flexGrow: 1, gap: 12, paddingHorizontal: GUTTER, paddingTop: 4, paddingBottom: 24 },
  footer: { gap: 10, paddingHorizontal: GUTTER, paddingVertical: 12, backgroundColor: colors.background },
}));
