export const colors = {
  background: '#FFFCF7',
  surface: '#FFFFFF',
  surfaceInset: '#F6F0E7',
  editorBackground: '#F1EAE0',
  outline: '#EAE1D4',
  outlineInput: '#968A84',
  sheetHandle: '#D6CBBB',
  textPrimary: '#231A20',
  textSecondary: '#5B5157',
  textTertiary: '#70656B',
  textInverse: '#FFFFFF',
  accent: '#FFA716',
  accentSubtle: '#FFF1D4',
  accentText: '#964500',
  celebration: '#FFE9BF',
  secondary: '#CC1269',
  secondarySubtle: '#FFEAF3',
  premiumSurface: '#3A0C2A',
  premiumAccent: '#FFC94D',
  premiumTextSecondary: '#EBD3E1',
  success: '#19703F',
  successSubtle: '#E2F4E7',
  info: '#2750B0',
  infoSubtle: '#E8EEFD',
  error: '#B42622',
  errorSubtle: '#FFE9E5',
  scrim: '#26101C',
} as const;

export type ColorToken = keyof typeof colors;

export const SCRIM_OPACITY = 0.58;

/** A `letterSpacing` of 0 is omitted, because it disables kerning on iOS. */
export const typography = {
  display: { fontSize: 32, lineHeight: 36, fontFamily: 'inter-black', letterSpacing: -1.1 },
  title: { fontSize: 26, lineHeight: 32, fontFamily: 'inter-black', letterSpacing: -0.8 },
  heading: { fontSize: 18, lineHeight: 24, fontFamily: 'inter-extrabold', letterSpacing: -0.3 },
  action: { fontSize: 16, lineHeight: 22, fontFamily: 'inter-bold', letterSpacing: -0.1 },
  field: { fontSize: 16, lineHeight: 22, fontFamily: 'inter-semibold' },
  body: { fontSize: 15, lineHeight: 22, fontFamily: 'inter-medium' },
  bodyStrong: { fontSize: 15, lineHeight: 20, fontFamily: 'inter-bold', letterSpacing: -0.1 },
  label: { fontSize: 13, lineHeight: 18, fontFamily: 'inter-bold' },
  detail: { fontSize: 13, lineHeight: 18, fontFamily: 'inter-medium' },
  caption: { fontSize: 12, lineHeight: 16, fontFamily: 'inter-medium' },
  tabLabel: { fontSize: 11, lineHeight: 14, fontFamily: 'inter-semibold' },
} as const;

export type TypographyToken = keyof typeof typography;

/** The largest system font scale that the layouts follow. */
export const MAX_FONT_SCALE = 1.4;
/** For titles, which are large already, and for one-line labels that cannot wrap. */
export const MAX_COMPACT_FONT_SCALE = 1.2;

export const radii = { thumbnail: 14, input: 16, container: 20, banner: 24, sheet: 32 } as const;

export const spacing = { screenInset: 20, cardGap: 10, tabBarInset: 108, touch: 44 } as const;

export const shadows = {
  low: { boxShadow: '0px 2px 8px rgba(74, 44, 20, 0.07)' },
  medium: { boxShadow: '0px 8px 20px rgba(74, 44, 20, 0.12)' },
  high: { boxShadow: '0px 14px 32px rgba(74, 44, 20, 0.2)' },
} as const;

/** In milliseconds. */
export const durations = {
  selectionChange: 160,
  sheetTransition: 300,
  skeletonLoop: 1200,
} as const;
