export const colors = {
  page: '#F9FAFB',
  surface: '#FFFFFF',
  fill: '#F3F4F6',
  border: '#E5E7EB',
  borderStrong: '#D1D5DB',
  scrim: 'rgba(17, 24, 39, 0.5)',
  transparent: 'transparent',

  text: '#1C1C1E',
  textSoft: '#4B5563',
  secondary: '#6B7280',
  disabled: '#9CA3AF',
  inverse: '#FFFFFF',

  accent: '#2563EB',
  accentPressed: '#1D4ED8',
  accentTint: '#EFF6FF',
  accentBorder: '#BFDBFE',
  dark: '#1F2937',

  // The plain colour is for marks, Strong goes under white text, and Text goes on the Tint.
  success: '#10B981',
  successStrong: '#047857',
  successTint: '#D1FAE5',
  successText: '#065F46',
  warning: '#F59E0B',
  warningTint: '#FEF3C7',
  warningText: '#92400E',
  error: '#EF4444',
  errorStrong: '#DC2626',
  errorTint: '#FEE2E2',
  errorText: '#991B1B',
  infoTint: '#E0F2FE',
  infoText: '#075985',

  kitchenPage: '#0B0B0C',
  kitchenSurface: '#1F1F22',
  kitchenRaised: '#2E2E32',
  kitchenSlate: '#374151',
  kitchenText: '#F3F4F6',
  kitchenSoft: '#D1D5DB',
  kitchenMuted: '#9CA3AF',
  kitchenAccent: '#60A5FA',
  kitchenNote: '#FBBF24',
};

/** Pairs of colour names that keep a contrast of 4.5. */
export const tones = {
  neutral: { ground: 'fill', ink: 'textSoft' },
  accent: { ground: 'accentTint', ink: 'accentPressed' },
  success: { ground: 'successTint', ink: 'successText' },
  warning: { ground: 'warningTint', ink: 'warningText' },
  error: { ground: 'errorTint', ink: 'errorText' },
  info: { ground: 'infoTint', ink: 'infoText' },
  alert: { ground: 'errorStrong', ink: 'inverse' },
};

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const radius = { sm: 8, md: 12, lg: 16, round: 999 };
export const sizes = { touch: 44, control: 48, button: 52, bar: 56 };
export const fonts = { regular: 'PlexArabicRegular', bold: 'PlexArabicSemiBold' };

export const typeScale = {
  tiny: { fontSize: 12, lineHeight: 18 },
  small: { fontSize: 13, lineHeight: 20 },
  caption: { fontSize: 14, lineHeight: 20 },
  label: { fontSize: 15, lineHeight: 22 },
  body: { fontSize: 16, lineHeight: 24 },
  large: { fontSize: 18, lineHeight: 26 },
  title: { fontSize: 20, lineHeight: 30 },
  heading: { fontSize: 24, lineHeight: 34 },
  display: { fontSize: 32, lineHeight: 44 },
  figure: { fontSize: 40, lineHeight: 52 },
  hero: { fontSize: 52, lineHeight: 64 },
};

export const shadows = {
  card: '0 1px 2px rgba(17, 24, 39, 0.05)',
  raised: '0 12px 32px rgba(17, 24, 39, 0.2)',
};
