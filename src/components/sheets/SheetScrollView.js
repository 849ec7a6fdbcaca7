import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useRef } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { GUTTER } from '../../theme';

// Keeps the label of a multiline field, which is above its input, in view.
const FOCUSED_INPUT_MARGIN = 32;

/**
 * The keyboard shortens a tall sheet, and the library does not scroll to the focused input. This view does,
 * when its height or the focus changes.
 */
export function SheetScrollView({ headerHeight, footerHeight, children }) {
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);

  function scrollToFocusedInput() {
    if (!KeyboardController.isVisible()) return;
    // The callback is not called for an input outside this sheet.
    TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_left, top) =>
      scrollViewRef.current.scrollTo({ y: Math.max(top - headerHeight - FOCUSED_INPUT_MARGIN, 0) }),
    );
  }

  return (
    <BottomSheetScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      onLayout={scrollToFocusedInput}
    >
      <View
        ref={contentRef}
        onFocus={scrollToFocusedInput}
        style={[styles.content, { paddingTop: headerHeight, paddingBottom: footerHeight }]}
      >
        {children}
      </View>
    </BottomSheetScrollView>
  );
}

const styles = StyleSheet.create({ content: { gap: 12, paddingHorizontal: GUTTER } });
