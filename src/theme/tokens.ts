import type { TextStyle } from 'react-native';

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const GUTTER = SPACE.lg;
export const CORNER = { control: 8, card: 12, sheet: 20, pill: 999 } as const;
export const MIN_TARGET_SIZE = 44;

/** The smallest pressable square, with its content centred. */
export const SQUARE_TARGET_STYLE = {
  width: MIN_TARGET_SIZE,
  height: MIN_TARGET_SIZE,
  alignItems: 'center',
  justifyContent: 'center',
} as const;

export const SHADOW = {
  card: '0 2px 8px rgba(22, 27, 24, 0.04)',
  floating: '0 6px 18px rgba(22, 27, 24, 0.18)',
} as const;

export const FONT = {
  regular: 'PretendardJP-Regular',
  semiBold: 'PretendardJP-SemiBold',
  bold: 'PretendardJP-Bold',
} as const;

export const TEXT_STYLES = {
  timer: { fontFamily: FONT.bold, fontSize: 40, lineHeight: 48, letterSpacing: -0.8 },
  display: { fontFamily: FONT.bold, fontSize: 30, lineHeight: 36, letterSpacing: -0.6 },
  figure: { fontFamily: FONT.bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.3 },
  headline: { fontFamily: FONT.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  body: { fontFamily: FONT.regular, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: FONT.semiBold, fontSize: 16, lineHeight: 22 },
  section: { fontFamily: FONT.bold, fontSize: 15, lineHeight: 20 },
  subtitle: { fontFamily: FONT.regular, fontSize: 15, lineHeight: 20 },
  subtitleStrong: { fontFamily: FONT.semiBold, fontSize: 15, lineHeight: 20 },
  caption: { fontFamily: FONT.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: FONT.semiBold, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: FONT.regular, fontSize: 12, lineHeight: 17 },
  labelStrong: { fontFamily: FONT.semiBold, fontSize: 12, lineHeight: 17 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;

/** Limits on the system text size. `fixed` is for text inside a ring, a chart or a grid cell. */
export const MAX_FONT_SCALE = { flowing: 2, heading: 1.4, fixed: 1.2, tab: 1 } as const;
