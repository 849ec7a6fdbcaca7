import { BottomSheetBackdrop, BottomSheetModal } from '@gorhom/bottom-sheet';
import { useCallback, useEffect, useRef } from 'react';
import { BackHandler, Keyboard } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyleHook } from '../../theme';
import { SheetContent } from './SheetContent';

const ANIMATION_CONFIG = { duration: 240 };

/**
 * A bottom sheet that is open while it is mounted: `{isOpen && <Sheet onClose={...} />}`.
 * Its children render in a portal, so they do not receive the contexts of the screen.
 *
 * @param {object} props Also `title`, `subtitle`, `footer` and `children`.
 * @param {boolean} [props.isDraggable] False when the content handles vertical drags itself.
 */
export function Sheet({ isDraggable = true, canSwipeToClose = isDraggable, onClose, ...contentProps }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const modalRef = useRef(null);

  // The reference is cleared on unmount, because the library calls `onDismiss` after the closing animation.
  const onCloseRef = useRef(null);
  useEffect(() => {
    onCloseRef.current = onClose;
    return () => {
      onCloseRef.current = null;
    };
  }, [onClose]);
  const requestClose = useCallback(() => onCloseRef.current?.(), []);

  useEffect(() => {
    Keyboard.dismiss();
    modalRef.current.present();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      requestClose();
      return true;
    });
    return () => {
      subscription.remove();
      Keyboard.dismiss();
    };
  }, [requestClose]);

  // `pressBehavior={0}` keeps the sheet open, so that `onClose` decides whether it closes.
  const renderBackdrop = useCallback(
    (props) => (
      <BottomSheetBackdrop
        {...props}
        accessible={false}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={1}
        pressBehavior={0}
        onPress={requestClose}
        style={[props.style, styles.backdrop]}
      />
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
      backdropComponent={renderBackdrop}
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handle}
      onDismiss={requestClose}
    >
      <SheetContent {...contentProps} onClose={requestClose} />
    </BottomSheetModal>
  );
}

const useStyles = createStyleHook(({ colors, radii }) => ({
  backdrop: { backgroundColor: colors.backdrop },
  background: { borderRadius: radii.sheet, backgroundColor: colors.surface },
  handle: { width: 40, height: 5, backgroundColor: colors.border },
}));
