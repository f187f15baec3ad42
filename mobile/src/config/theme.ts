import type { TextStyle } from 'react-native';

export const colors = {
  background: '#0F1115',
  surface: '#17191F',
  raised: '#23252F',
  border: 'rgba(255, 255, 255, 0.08)',
  borderStrong: 'rgba(255, 255, 255, 0.14)',
  track: 'rgba(255, 255, 255, 0.2)',
  frosted: 'rgba(23, 25, 31, 0.97)',
  scrim: 'rgba(15, 17, 21, 0.72)',
  backdrop: 'rgba(0, 0, 0, 0.6)',

  text: '#FFFFFF',
  textSecondary: '#B6C0D0',
  textMuted: '#94A3B8',
  link: '#A5B4FC',
  suggestionText: '#D5DAFE',

  card: '#FFFFFF',
  cardText: '#0F172A',
  cardTextMuted: '#5B6980',
  cardLink: '#4F46E5',
  cardBorder: '#E2E8F0',
  cardRaised: '#EEF1F6',
  cardLinkTint: '#EEF0FF',
  cardSuccess: '#047857',
  cardSuccessTint: '#DCFCE7',
  cardWarning: '#A14A08',
  cardWarningTint: '#FEF5DC',
  cardError: '#B91C1C',
  cardErrorTint: '#FEE2E2',

  primary: '#5B5FEA',
  accent: '#22D3EE',
  pink: '#F472B6',
  success: '#A3E635',
  warning: '#FBBF24',
  error: '#F87171',
  like: '#FB7185',
  star: '#F59E0B',
  controlOutline: '#8490A5',
} as const;

export const mapColors = {
  land: '#181B24',
  street: '#2A3040',
  majorStreet: '#394158',
  water: '#0C2A3A',
  label: '#8490A5',
  userLocation: '#3B82F6',
} as const;

export type Gradient = readonly [string, string];

/** Includes one entry per `PlaceCategory`. */
export const gradients = {
  primary: ['#5B5FEA', '#9333EA'],
  passport: ['#3730A3', '#6B21A8'],
  sunset: ['#FDE2B8', '#F9A8C0'],
  sky: ['#DCEFFD', '#A9D3F8'],
  tiktok: ['#000000', '#000000'],
  instagram: ['#8134AF', '#F0503C'],
  youtube: ['#FF0033', '#CC0029'],
  monument: ['#FDE9C8', '#FBCB8A'],
  museum: ['#E6E3FF', '#BDB7FB'],
  nature: ['#D7F7E3', '#9BE5B9'],
  food: ['#FFE1E4', '#FDB1BB'],
  viewpoint: ['#D5F4FB', '#93DFF1'],
} as const satisfies Record<string, Gradient>;

export const avatarColors = [
  '#FDBA74',
  '#67E8F9',
  '#F9A8D4',
  '#FDE68A',
  '#A7F3D0',
  '#C4B5FD',
  '#FCA5A5',
  '#BEF264',
] as const;

const dayColors = [colors.accent, colors.pink, colors.warning, colors.success, colors.link];

/** `dayNumber` starts at 1; null means "Ideas". */
export function getDayColor(dayNumber: number | null): string {
  if (dayNumber === null) return colors.textSecondary;
  return dayColors[(dayNumber - 1) % dayColors.length] ?? colors.accent;
}

/** Appends an alpha channel to a `#RRGGBB` color. `opacity` is 0 to 1. */
export function applyOpacity(hexColor: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return `${hexColor}${alpha.toString(16).padStart(2, '0')}`;
}

export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
  gutter: 16,
} as const;

export const radii = { tile: 16, card: 22, featureCard: 28, sheet: 32, round: 999 } as const;

export const sizes = { button: 52, touchTarget: 44, chip: 36 } as const;

export const shadows = {
  floating: '0 4px 16px rgba(0, 0, 0, 0.4)',
  /** Darkens the content behind a white card, which can itself be white. */
  overlay: '0 -12px 40px 12px rgba(0, 0, 0, 0.7)',
  primaryGlow: '0 8px 24px rgba(124, 58, 237, 0.45)',
} as const;

// Android ignores fontWeight for fonts loaded at runtime, so each weight is its own family.
export const fontFamilies = {
  medium: 'Inter_500Medium',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extraBold: 'Inter_800ExtraBold',
} as const;

const { medium, semiBold, bold, extraBold } = fontFamilies;

export const typography = {
  display: { fontFamily: extraBold, fontSize: 36, lineHeight: 40, letterSpacing: -1.1 },
  title: { fontFamily: extraBold, fontSize: 32, lineHeight: 38, letterSpacing: -1 },
  titleSmall: { fontFamily: extraBold, fontSize: 26, lineHeight: 32, letterSpacing: -0.8 },
  heading: { fontFamily: extraBold, fontSize: 20, lineHeight: 26, letterSpacing: -0.4 },
  subheading: { fontFamily: extraBold, fontSize: 18, lineHeight: 24, letterSpacing: -0.35 },
  rowTitle: { fontFamily: bold, fontSize: 16, lineHeight: 21, letterSpacing: -0.2 },
  button: { fontFamily: bold, fontSize: 16, lineHeight: 20 },
  bodyLarge: { fontFamily: medium, fontSize: 16, lineHeight: 24 },
  body: { fontFamily: medium, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: semiBold, fontSize: 15, lineHeight: 20 },
  label: { fontFamily: bold, fontSize: 14, lineHeight: 18 },
  caption: { fontFamily: medium, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: bold, fontSize: 13, lineHeight: 18 },
  overline: { fontFamily: bold, fontSize: 12, lineHeight: 16 },
  footnote: { fontFamily: medium, fontSize: 12, lineHeight: 16 },
  tag: { fontFamily: bold, fontSize: 11, lineHeight: 14 },
} as const satisfies Record<string, TextStyle>;

export const motion = {
  pressScale: 0.96,
  pressSpring: { damping: 15, stiffness: 300, mass: 1 },
  sheetSpring: { damping: 20, stiffness: 150, mass: 1, overshootClamping: true },
  fadeDurationMs: 200,
  staggerDelayMs: 40,
} as const;
