import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyleHook, GUTTER } from '../../theme';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { SheetContext } from './SheetContext';
import { SheetScrollView } from './SheetScrollView';

const ESTIMATED_HEADER_HEIGHT = 56;
const ESTIMATED_FOOTER_HEIGHT = 80;

/**
 * The sheet takes its height from the scroll content alone. The fixed header and footer therefore overlay
 * that content, which is padded by their heights.
 */
export function SheetContent({ title, subtitle, footer, onClose, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [headerHeight, setHeaderHeight] = useState(ESTIMATED_HEADER_HEIGHT);
  const [footerHeight, setFooterHeight] = useState(ESTIMATED_FOOTER_HEIGHT);

  return (
    <SheetContext value>
      <View role="dialog" aria-modal aria-label={title} onAccessibilityEscape={onClose} style={styles.dialog}>
        <View
          style={[styles.overlay, styles.header]}
          onLayout={(event) => setHeaderHeight(event.nativeEvent.layout.height)}
        >
          <View style={styles.titles}>
            <AppText variant="subtitle" role="heading" numberOfLines={3}>
              {title}
            </AppText>
            {Boolean(subtitle) && (
              <AppText variant="caption" color="textMuted">
                {subtitle}
              </AppText>
            )}
          </View>
          <IconButton icon={X} label="Close" onPress={onClose} />
        </View>
        <SheetScrollView headerHeight={headerHeight} footerHeight={footerHeight}>
          {children}
        </SheetScrollView>
        <View
          style={[styles.overlay, styles.footer, { paddingBottom: Math.max(insets.bottom, GUTTER) }]}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        >
          {footer}
        </View>
      </View>
    </SheetContext>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  dialog: { flex: 1 },
  overlay: {
    position: 'absolute',
    left: 0,
    right: 0,
    zIndex: 1,
    gap: 10,
    paddingHorizontal: GUTTER,
    backgroundColor: colors.surface,
  },
  header: { top: 0, flexDirection: 'row', alignItems: 'center', paddingBottom: 12 },
  titles: { flex: 1 },
  footer: { bottom: 0, paddingTop: 12 },
}));
