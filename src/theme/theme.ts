import type { TextStyle } from 'react-native';

interface Tone {
  foreground: string;
  background: string;
}

const color = {
  accent: '#047857',
  accentDark: '#065f46',
  accentBorder: '#a7f3d0',
  onAccent: '#ffffff',
  onAccentSecondary: '#ecfdf5',
  background: '#f8fafc',
  card: '#ffffff',
  cardBorder: '#e5e7eb',
  inputBorder: '#64748b',
  track: '#e2e8f0',
  text: '#1e293b',
  textSecondary: '#475569',
  placeholder: '#64748b',
  danger: '#b91c1c',
  warning: '#92400e',
  backdrop: 'rgba(15, 23, 42, 0.55)',
} as const;

const tone = {
  success: { foreground: color.accent, background: '#ecfdf5' },
  warning: { foreground: color.warning, background: '#fffbeb' },
  danger: { foreground: color.danger, background: '#fef2f2' },
  info: { foreground: '#0369a1', background: '#f0f9ff' },
  neutral: { foreground: color.textSecondary, background: '#f1f5f9' },
  dirty: { foreground: '#57534e', background: '#f5f0e6' },
  repair: { foreground: '#6d28d9', background: '#f5f3ff' },
} as const satisfies Record<string, Tone>;

// Each weight is its own family: Android does not pick a custom font's file from fontWeight.
const font = {
  display: { fontFamily: 'Inter-Bold', fontSize: 32, lineHeight: 40 },
  heading1: { fontFamily: 'Inter-Bold', fontSize: 24, lineHeight: 32 },
  heading2: { fontFamily: 'Inter-SemiBold', fontSize: 20, lineHeight: 28 },
  heading3: { fontFamily: 'Inter-SemiBold', fontSize: 18, lineHeight: 24 },
  body: { fontFamily: 'Inter-Regular', fontSize: 16, lineHeight: 24 },
  bodyBold: { fontFamily: 'Inter-SemiBold', fontSize: 16, lineHeight: 24 },
  small: { fontFamily: 'Inter-Regular', fontSize: 14, lineHeight: 20 },
  smallBold: { fontFamily: 'Inter-SemiBold', fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: 'Inter-Medium', fontSize: 12, lineHeight: 16 },
} as const satisfies Record<string, TextStyle>;

export const theme = {
  color,
  tone,
  font,
  space: { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 },
  radius: { input: 8, card: 12, sheet: 20, pill: 999 },
  size: {
    control: 48,
    largeControl: 56,
    smallIcon: 16,
    icon: 22,
    largeIcon: 32,
    maxSheetWidth: 448,
  },
  opacity: { pressed: 0.65, disabled: 0.45 },
} as const;

export type ColorName = keyof typeof color;
export type ToneName = keyof typeof tone;
export type FontName = keyof typeof font;
