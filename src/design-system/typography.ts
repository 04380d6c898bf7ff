import type { TextStyle } from 'react-native';

import { fonts } from './fonts';

// Inter's tabular set also widens hyphens and colons ("Wi - Fi"), so only `metric` uses it.
export const typography = {
  display: { fontFamily: fonts.bold, fontSize: 34, lineHeight: 40, letterSpacing: -0.8 },
  title: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  heading: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  subheading: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 18 },
  micro: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16 },
  metric: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 32, fontVariant: ['tabular-nums'] },
} satisfies Record<string, TextStyle>;

/** iOS offers scales above 3, at which one word of body text is wider than a row. */
export const MAX_FONT_SCALE = 2;

/** At a larger font scale, a header's title is truncated on a 320-point screen. */
export const MAX_HEADER_FONT_SCALE = 1.2;

export type TextVariant = keyof typeof typography;
