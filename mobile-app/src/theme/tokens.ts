export const colors = {
  page: '#FAFAFA',
  card: '#FFFFFF',
  sunken: '#F3F4F6',
  line: '#E5E7EB',
  lineStrong: '#8B93A1',
  text: '#111827',
  textSoft: '#565E6C',
  primary: '#2563EB',
  primaryDeep: '#1D4ED8',
  primaryLight: '#A9C5FB',
  primarySoft: '#EFF6FF',
  onPrimary: '#FFFFFF',
  scrim: 'rgba(17, 24, 39, 0.55)',
} as const;

/** `strong` passes WCAG AA as text on white and on its own `soft`. */
export const tones = {
  primary: { strong: colors.primary, soft: colors.primarySoft },
  neutral: { strong: colors.textSoft, soft: colors.sunken },
  success: { strong: '#15803D', soft: '#ECFDF3' },
  warning: { strong: '#B45309', soft: '#FFF8E6' },
  danger: { strong: '#C42121', soft: '#FEF2F2' },
} as const;
export type Tone = keyof typeof tones;

export const spacing = { xs: 4, sm: 8, md: 12, base: 16, lg: 20, xl: 24, xxl: 32 } as const;
export type Space = keyof typeof spacing;

export const radius = { small: 8, control: 12, card: 16, pill: 999 } as const;

export const sizes = { target: 44, button: 52, column: 640 } as const;

export const cardShadow = '0 1px 3px rgba(17, 24, 39, 0.08)';

export const typeScale = {
  display: { fontSize: 30, lineHeight: 36, fontWeight: '700', letterSpacing: -0.5 },
  title: { fontSize: 22, lineHeight: 28, fontWeight: '700', letterSpacing: -0.2 },
  heading: { fontSize: 18, lineHeight: 25, fontWeight: '600' },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  reading: { fontSize: 17, lineHeight: 27, fontWeight: '400' },
  body: { fontSize: 16, lineHeight: 23, fontWeight: '400' },
  small: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
} as const;
export type TextVariant = keyof typeof typeScale;
