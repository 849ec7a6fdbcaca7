import { StyleSheet, useColorScheme } from 'react-native';
import { darkPalette, lightPalette } from './palettes';
import { typography } from './typography';

export { FONT_SOURCES } from './typography';

export const GUTTER = 16;
export const MIN_TOUCH_SIZE = 44;
export const PRESSED_STYLE = { opacity: 0.6 };

const radii = { shift: 10, tile: 12, field: 14, card: 20, hero: 28, sheet: 28, pill: 999 };

const THEMES = {
  light: { scheme: 'light', ...lightPalette, typography, radii },
  dark: { scheme: 'dark', ...darkPalette, typography, radii },
};

// Red and amber are reserved for gaps and warnings.
const COOL_TONES = ['info', 'teal', 'violet'];

/** Returns the same cool tone for the same `text`, such as a role label or a name. */
export function getCoolTone(text) {
  const hash = [...text.toLowerCase()].reduce(
    (sum, character) => (sum * 13 + character.codePointAt(0)) % 9973,
    0,
  );
  return COOL_TONES[hash % COOL_TONES.length];
}

export function useTheme() {
  return useColorScheme() === 'dark' ? THEMES.dark : THEMES.light;
}

/** Returns a hook that gives the styles of `buildStyles(theme)` for the current colour scheme. */
export function createStyleHook(buildStyles) {
  const stylesByScheme = {
    light: StyleSheet.create(buildStyles(THEMES.light)),
    dark: StyleSheet.create(buildStyles(THEMES.dark)),
  };
  return function useStyles() {
    return stylesByScheme[useTheme().scheme];
  };
}
