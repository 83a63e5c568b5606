export const colors = {
  page: '#000',
  track: '#131313',
  card: '#171717',
  raised: '#222',
  selected: '#3a3a3a',
  hairline: '#1c1c1c',
  outline: '#2e2e2e',
  scrim: 'rgba(0, 0, 0, 0.7)',
  primary: '#fff',
  body: '#ddd',
  muted: '#999',
  faint: '#666',
  button: '#f2f2f2',
  onButton: '#000',
  accent: '#ff7a33',
  accentWash: '#33200f',
  link: '#54afff',
  live: '#10b981',
  liveWash: '#04221a',
  warning: '#fbbf24',
  warningWash: '#2b2106',
  danger: '#f87171',
  art: '#a66bea',
} as const;

export type Tone = keyof typeof colors;

/** The first and second player of a comparison. */
export const PAIR_COLORS = [colors.accent, colors.link] as const;

export const fonts = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
} as const;

export const typeScale = {
  caption: {fontSize: 12, lineHeight: 16},
  body: {fontSize: 14, lineHeight: 20},
  lead: {fontSize: 16, lineHeight: 22},
  heading: {fontSize: 20, lineHeight: 26, letterSpacing: -0.3},
  title: {fontSize: 25, lineHeight: 31, letterSpacing: -0.6},
  score: {fontSize: 34, lineHeight: 40, letterSpacing: -0.8},
} as const;

export const space = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32} as const;
export const radius = {tag: 8, card: 12, switch: 18, round: 999} as const;

export const PAGE_EDGE = space.md;
export const TAP_TARGET = 44;
export const MAX_CONTENT_WIDTH = 640;
