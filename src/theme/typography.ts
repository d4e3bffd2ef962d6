import { PlusJakartaSans_500Medium } from '@expo-google-fonts/plus-jakarta-sans/500Medium';
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold';
import { PlusJakartaSans_800ExtraBold } from '@expo-google-fonts/plus-jakarta-sans/800ExtraBold';
import Feather from '@expo/vector-icons/Feather';
import type { TextStyle } from 'react-native';

const MEDIUM = 'PlusJakartaSans-Medium';
const BOLD = 'PlusJakartaSans-Bold';
const EXTRA_BOLD = 'PlusJakartaSans-ExtraBold';

/** The fonts to load before the first screen renders. */
export const fontSources = {
  [MEDIUM]: PlusJakartaSans_500Medium,
  [BOLD]: PlusJakartaSans_700Bold,
  [EXTRA_BOLD]: PlusJakartaSans_800ExtraBold,
  ...Feather.font,
};

export const typography = {
  display: { fontFamily: EXTRA_BOLD, fontSize: 40, lineHeight: 48, letterSpacing: -1 },
  amount: { fontFamily: EXTRA_BOLD, fontSize: 32, lineHeight: 39, letterSpacing: -0.7 },
  title: { fontFamily: EXTRA_BOLD, fontSize: 26, lineHeight: 33, letterSpacing: -0.3 },
  sheetTitle: { fontFamily: EXTRA_BOLD, fontSize: 22, lineHeight: 28, letterSpacing: -0.2 },
  section: { fontFamily: EXTRA_BOLD, fontSize: 17, lineHeight: 23 },
  button: { fontFamily: EXTRA_BOLD, fontSize: 16, lineHeight: 21 },
  row: { fontFamily: BOLD, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: MEDIUM, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: BOLD, fontSize: 13, lineHeight: 18 },
  metadata: { fontFamily: MEDIUM, fontSize: 13, lineHeight: 18 },
  pill: { fontFamily: EXTRA_BOLD, fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: MEDIUM, fontSize: 12, lineHeight: 16 },
  // A lineHeight shifts the text of a single-line TextInput off center on iOS.
  input: { fontFamily: MEDIUM, fontSize: 16 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

export const MAX_FONT_SCALE = 1.5;
