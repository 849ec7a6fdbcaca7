import { StyleSheet } from 'react-native';
import { AppText } from '../../../components';
import { GRID_MAX_FONT_SCALE } from '../lib/gridLayout';

/** One line of text that fits a column of the grid. */
export function GridText({ variant = 'small', style, ...textProps }) {
  return (
    <AppText
      variant={variant}
      numberOfLines={1}
      maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}
      style={[styles.text, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({ text: { letterSpacing: -0.3 } });
