import { BottomSheetBackdrop, BottomSheetModal } from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { BackHandler, Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyleHook } from '../../theme';
import { SheetContent } from './SheetContent';

const ANIMATION_CONFIG = { duration: 240 };

/** VoiceOver ignores the siblings of a modal view, and in the portal they include the navigator. */
function ModalContainer({ children }) {
  const styles = useStyles();
  return (
    <View accessibilityViewIsModal style={[StyleSheet.absoluteFill, styles.container]}>
      {children}
    </View>
  );
}

function PresentedSheet({ isDraggable = true, canSwipeToClose = isDraggable, onClose, ...contentProps }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const modalRef = useRef(null);

  const onCloseRef = useRef(onClose);
  useEffect(() => {
    onCloseRef.current = onClose;
  }, [onClose]);
  const requestClose = useCallback(() => onCloseRef.current(), []);

  useEffect(() => {
    const modal = modalRef.current;
    Keyboard.dismiss();
    modal.present();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      requestClose();
      return true;
    });
    return () => {
      // The portal stays mounted for the closing animation, which a drag can interrupt. It must remain
      // closable without calling `onClose` again.
      onCloseRef.current = () => modal.dismiss();
      modal.dismiss();
      subscription.remove();
      Keyboard.dismiss();
    };
  }, [requestClose]);

  // The library's backdrop only dims. It ignores touches until the opening animation has started, and each
  // other `pressBehavior` moves the sheet, whereas `onClose` decides whether it closes.
  const renderBackdrop = useCallback(
    (props) => (
      <>
        <BottomSheetBackdrop
          {...props}
          accessible={false}
          appearsOnIndex={0}
          disappearsOnIndex={-1}
          opacity={1}
          pressBehavior="none"
          style={[props.style, styles.backdrop]}
        />
        <Pressable accessible={false} tabIndex={-1} onPress={requestClose} style={StyleSheet.absoluteFill} />
      </>
    ),
    [requestClose, styles],
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      stackBehavior="push"
      topInset={insets.top + 12}
      animationConfigs={ANIMATION_CONFIG}
      enablePanDownToClose={canSwipeToClose}
      enableContentPanningGesture={isDraggable}
      keyboardBlurBehavior="restore"
      containerComponent={ModalContainer}
      backdropComponent={renderBackdrop}
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handle}
      onDismiss={requestClose}
    >
      <SheetContent {...contentProps} onClose={requestClose} />
    </BottomSheetModal>
  );
}

/**
 * A bottom sheet that is open while it is mounted: `{isOpen && <Sheet onClose={...} />}`.
 * Its children render in a portal above the navigator, so they do not receive the contexts of the screen.
 * It is hidden while its screen is not focused, as after a tap on a notification.
 *
 * @param {object} props Also `title`, `subtitle`, `footer`, `canSwipeToClose`, `onClose` and `children`.
 * @param {boolean} [props.isDraggable] False when the content handles vertical drags itself.
 */
export function Sheet(props) {
  return useIsFocused() && <PresentedSheet {...props} />;
}

const useStyles = createStyleHook(({ colors, radii }) => ({
  container: { pointerEvents: 'box-none' },
  backdrop: { backgroundColor: colors.backdrop },
  background: { borderRadius: radii.sheet, backgroundColor: colors.surface },
  handle: { width: 40, height: 5, backgroundColor: colors.border },
}));
