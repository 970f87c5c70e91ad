export const colors = {
  primary: '#0B5CAD',
  primaryContainer: '#E6F0FA',
  onPrimary: '#FFFFFF',
  onPrimarySecondary: '#CFE3F7',
  primaryTrack: '#4A87C3',
  rail: '#0A2F57',
  background: '#F3F6F9',
  surface: '#FFFFFF',
  divider: '#DCE3EA',
  outline: '#7A8896',
  text: '#16232F',
  textSecondary: '#4E5F6F',
  neutralContainer: '#E9EEF3',
  warning: '#8A4300',
  warningContainer: '#FDEBD3',
  warningMarker: '#C45F00',
  success: '#0B6B3A',
  successContainer: '#E0F3E8',
  error: '#B3261E',
  errorContainer: '#FCE9E7',
  offlineBanner: '#33414E',
  secondSeries: '#0A6B73',
  videoGradientStart: '#40566D',
  videoGradientEnd: '#1B2733',
  videoScrim: '#000000',
  videoControl: 'rgba(255, 255, 255, 0.24)',
  backdrop: 'rgba(10, 25, 41, 0.5)',
  transparent: 'transparent',
};

/** Foreground and background pairs for chips, notices and icon circles. */
export const tones = {
  error: { background: colors.errorContainer, foreground: colors.error },
  neutral: { background: colors.neutralContainer, foreground: colors.textSecondary },
  primary: { background: colors.primaryContainer, foreground: colors.primary },
  success: { background: colors.successContainer, foreground: colors.success },
  warning: { background: colors.warningContainer, foreground: colors.warning },
};

export const fonts = {
  regular: 'Figtree-Regular',
  medium: 'Figtree-Medium',
  semibold: 'Figtree-SemiBold',
  bold: 'Figtree-Bold',
};

export const typography = {
  inputValue: { fontFamily: fonts.bold, fontSize: 44, fontVariant: ['tabular-nums'], lineHeight: 60 },
  value: { fontFamily: fonts.bold, fontSize: 32, fontVariant: ['tabular-nums'], lineHeight: 38 },
  title: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 34 },
  question: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 31 },
  heading: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 26 },
  strong: { fontFamily: fonts.semibold, fontSize: 17, lineHeight: 24 },
  body: { fontFamily: fonts.regular, fontSize: 17, lineHeight: 24 },
  label: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 21 },
  detail: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  chip: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18 },
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radii = { small: 6, field: 12, button: 14, card: 16, hero: 24, round: 999 };

export const sizes = { touchTarget: 48, button: 52, formWidth: 640, narrowWidth: 480 };

export const shadows = { raised: '0 1px 3px rgba(22, 35, 47, 0.18)', floating: '0 12px 32px rgba(22, 35, 47, 0.28)' };
