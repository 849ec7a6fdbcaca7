import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';

export const FONT_SOURCES = { Inter_400Regular, Inter_600SemiBold, Inter_700Bold, Inter_800ExtraBold };

const [REGULAR, SEMI_BOLD, BOLD, EXTRA_BOLD] = Object.keys(FONT_SOURCES);

export const typography = {
  timer: {
    fontFamily: EXTRA_BOLD,
    fontSize: 46,
    lineHeight: 54,
    letterSpacing: -1.5,
    fontVariant: ['tabular-nums'],
  },
  display: { fontFamily: EXTRA_BOLD, fontSize: 32, lineHeight: 38, letterSpacing: -1 },
  title: { fontFamily: EXTRA_BOLD, fontSize: 26, lineHeight: 32, letterSpacing: -0.7 },
  subtitle: { fontFamily: BOLD, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  heading: { fontFamily: BOLD, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  button: { fontFamily: SEMI_BOLD, fontSize: 16, lineHeight: 20 },
  body: { fontFamily: REGULAR, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: SEMI_BOLD, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: REGULAR, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: SEMI_BOLD, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: REGULAR, fontSize: 12, lineHeight: 16 },
  labelStrong: { fontFamily: SEMI_BOLD, fontSize: 12, lineHeight: 16 },
  small: { fontFamily: REGULAR, fontSize: 11, lineHeight: 14 },
  smallStrong: { fontFamily: SEMI_BOLD, fontSize: 11, lineHeight: 14 },
  smallBold: { fontFamily: BOLD, fontSize: 11, lineHeight: 14 },
};
