const LIGHT_PALETTE = {
  background: '#FFFAF6',
  surface: '#FFFFFF',
  surfaceMuted: '#F4EEEA',
  border: '#EDE5E0',
  borderStrong: '#94888C',
  text: '#221A1D',
  textMuted: '#6B6064',
  accent: '#C8284B',
  onAccent: '#FFFFFF',
  accentText: '#B81F41',
  accentTint: '#FDEBEE',
  success: '#17653F',
  successTint: '#DFF3E8',
  warning: '#7A5200',
  warningTint: '#FFF0CC',
  danger: '#B42318',
  dangerTint: '#FEE9E7',
  blue: '#1B4F91',
  blueTint: '#E0ECFC',
  violet: '#54399E',
  violetTint: '#ECE5FC',
  inverse: '#221A1D',
  onInverse: '#FAF6F4',
  inverseAccent: '#FF8FA3',
  scrim: '#150C0F85',
  shadow: '#3C1E2812',
  // The same in both themes: content over scenery or the camera, and the QR code.
  white: '#FFFFFF',
  black: '#000000',
  ink: '#221A1D',
  glass: '#00000052',
  glassBorder: '#FFFFFF38',
};

export type ColorName = keyof typeof LIGHT_PALETTE;
export type Palette = Record<ColorName, string>;

const DARK_PALETTE: Palette = {
  ...LIGHT_PALETTE,
  background: '#0F0D0E',
  surface: '#1D1A1C',
  surfaceMuted: '#2A2628',
  border: '#322D30',
  borderStrong: '#7A7074',
  text: '#FAF6F4',
  textMuted: '#A99FA3',
  accent: '#D12F53',
  accentText: '#FF8FA3',
  accentTint: '#3A1820',
  success: '#6FDCA4',
  successTint: '#14301F',
  warning: '#FFD27A',
  warningTint: '#372A0E',
  danger: '#FF9C92',
  dangerTint: '#3B1512',
  blue: '#9CC4FF',
  blueTint: '#172A45',
  violet: '#C6B2FF',
  violetTint: '#2A2047',
  inverse: '#FAF6F4',
  onInverse: '#221A1D',
  inverseAccent: '#B81F41',
  scrim: '#000000B3',
  shadow: '#00000000',
};

export const PALETTES = { light: LIGHT_PALETTE, dark: DARK_PALETTE } as const;

/** A foreground color and the tint behind it. */
export const TONES = {
  neutral: { foreground: 'textMuted', tint: 'surfaceMuted' },
  accent: { foreground: 'accentText', tint: 'accentTint' },
  success: { foreground: 'success', tint: 'successTint' },
  warning: { foreground: 'warning', tint: 'warningTint' },
  danger: { foreground: 'danger', tint: 'dangerTint' },
  blue: { foreground: 'blue', tint: 'blueTint' },
  violet: { foreground: 'violet', tint: 'violetTint' },
  glass: { foreground: 'white', tint: 'glass' },
} as const satisfies Record<string, { foreground: ColorName; tint: ColorName }>;

export type Tone = keyof typeof TONES;

export const FONTS = {
  regular: 'Sora_400Regular',
  semibold: 'Sora_600SemiBold',
  bold: 'Sora_700Bold',
} as const;

export const TEXT_STYLES = {
  display: { fontFamily: FONTS.bold, fontSize: 36, lineHeight: 44, letterSpacing: -0.8 },
  title: { fontFamily: FONTS.bold, fontSize: 28, lineHeight: 36, letterSpacing: -0.6 },
  heading: { fontFamily: FONTS.bold, fontSize: 22, lineHeight: 29, letterSpacing: -0.4 },
  barTitle: { fontFamily: FONTS.semibold, fontSize: 17, lineHeight: 23, letterSpacing: -0.2 },
  button: { fontFamily: FONTS.semibold, fontSize: 16, lineHeight: 22 },
  input: { fontFamily: FONTS.regular, fontSize: 16 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: FONTS.semibold, fontSize: 15, lineHeight: 21 },
  secondary: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 19 },
  secondaryStrong: { fontFamily: FONTS.semibold, fontSize: 13, lineHeight: 19 },
  chip: { fontFamily: FONTS.semibold, fontSize: 12, lineHeight: 16 },
  label: {
    fontFamily: FONTS.semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
} as const;

export const RADII = { small: 12, card: 16, sheet: 28, pill: 999 } as const;

export const SCREEN_MARGIN = 20;

export function getColorVariableName(colorName: string): string {
  return `--color-${colorName}`;
}
