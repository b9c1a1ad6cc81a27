import type { TextStyle } from 'react-native';

export const colors = {
  gradientStart: '#2B216C',
  gradientMiddle: '#1F3A63',
  gradientEnd: '#0E4D3F',
  accent: '#4FE8B2',
  onAccent: '#082F2B',
  warning: '#FFD147',
  danger: '#FFB3AD',
  /** Status-only and person-judged results. Measured ones use `accent`. */
  status: '#5CB8FF',
  judged: '#C9B8FF',
  text: '#FFFFFF',
  textSecondary: '#DDE1EE',
  placeholder: '#A9B0C8',
  card: 'rgba(255, 255, 255, 0.08)',
  cardPressed: 'rgba(255, 255, 255, 0.12)',
  border: 'rgba(255, 255, 255, 0.18)',
  borderStrong: 'rgba(255, 255, 255, 0.45)',
  divider: 'rgba(255, 255, 255, 0.12)',
  track: 'rgba(255, 255, 255, 0.16)',
  accentSoft: 'rgba(79, 232, 178, 0.16)',
  inset: 'rgba(8, 10, 32, 0.28)',
  /** Behind live views and the tab bar. */
  stage: 'rgba(8, 10, 32, 0.62)',
  /** Opaque, for dialogs, toasts and full-screen tests. */
  surface: '#1B2150',
  surfaceRaised: '#2E3478',
  surfaceDeep: '#10142F',
  scrim: 'rgba(4, 6, 20, 0.7)',
  transparent: 'transparent',
} as const;

export type ColorName = keyof typeof colors;

export const spacing = { xs: 4, sm: 8, ms: 12, md: 16, lg: 24, xl: 32, xxl: 48 } as const;
export const radii = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, pill: 999 } as const;
export const durationsMs = { fast: 150, normal: 300, slow: 500 } as const;

export const MIN_TOUCH_SIZE = 44;
export const MAX_CONTENT_WIDTH = 640;

/** How far text follows the system's text size. */
export const maxFontScales = {
  body: 2,
  title: 1.4,
  /** Text that must stay in view beside other content: headers, footers and live checks. */
  pinned: 1.4,
  /** Text in a space that cannot grow, such as a drawing. */
  confined: 1.2,
} as const;

export const fonts = {
  heading: 'Raleway_700Bold',
  body: 'DMSans_400Regular',
  bodyStrong: 'DMSans_600SemiBold',
  figure: 'IBMPlexSans_600SemiBold',
} as const;

export const textStyles = {
  title: { fontFamily: fonts.heading, fontSize: 28, lineHeight: 34, fontVariant: ['lining-nums'] },
  heading: {
    fontFamily: fonts.heading,
    fontSize: 19,
    lineHeight: 25,
    fontVariant: ['lining-nums'],
  },
  body: { fontFamily: fonts.body, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: fonts.bodyStrong, fontSize: 15, lineHeight: 21 },
  callout: { fontFamily: fonts.bodyStrong, fontSize: 17, lineHeight: 23 },
  caption: { fontFamily: fonts.body, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fonts.bodyStrong, fontSize: 13, lineHeight: 18 },
  overline: {
    fontFamily: fonts.bodyStrong,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
  figure: { fontFamily: fonts.figure, fontSize: 15, lineHeight: 21 },
  figureLarge: { fontFamily: fonts.figure, fontSize: 32, lineHeight: 40 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textStyles;
