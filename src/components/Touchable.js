import { Pressable } from 'react-native';
import { PRESSED_STYLE } from '../theme';

/** A `Pressable` button that dims while it is pressed. */
export function Touchable({ style, ...pressableProps }) {
  return (
    <Pressable role="button" style={({ pressed }) => [style, pressed && PRESSED_STYLE]} {...pressableProps} />
  );
}
