import { Text } from 'react-native';
import { useTheme } from '../theme';

export const MAX_FONT_SCALE = 1.6;

/**
 * @param {object} props
 * @param {string} [props.variant] A key of `theme.typography`.
 * @param {string} [props.color] A key of `theme.colors` or `theme.tones`.
 */
export function AppText({ variant = 'body', color = 'text', align, style, ...textProps }) {
  const { typography, colors, tones } = useTheme();
  const colorValue = tones[color]?.foreground ?? colors[color];
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[typography[variant], { color: colorValue, textAlign: align }, style]}
      {...textProps}
    />
  );
}
