export const colors = {
  page: '#F9FAFB',
  surface: '#FFFFFF',
  border: '#E5E7EB',
  fieldBorder: '#D1D5DB',
  grey: '#F3F4F6',
  text: '#1C1C1E',
  secondary: '#6B7280',
  onGrey: '#4B5563',
  primary: '#2563EB',
  primaryDark: '#1D4ED8',
  primarySoft: '#BFDBFE',
  primaryTint: '#EFF6FF',
  success: '#047857',
  successTint: '#D1FAE5',
  warning: '#92400E',
  warningTint: '#FEF3C7',
  danger: '#B91C1C',
  dangerTint: '#FEE2E2',
  dangerSurface: '#FEF2F2',
  dangerBorder: '#FECACA',
  panel: '#1F2937',
  panelTrack: '#374151',
  onPanel: '#FFFFFF',
  onPanelMuted: '#D1D5DB',
  onPanelDanger: '#F87171',
  onPanelWarning: '#FBBF24',
  onPanelPrimary: '#60A5FA',
  onPanelSuccess: '#6EE7B7',
  backdrop: 'rgba(17, 24, 39, 0.5)',
};

/** Each tone names a foreground and a background in `colors`, at a contrast of 4.5:1 or more. */
export const tones = {
  neutral: { foreground: 'onGrey', background: 'grey' },
  primary: { foreground: 'primaryDark', background: 'primaryTint' },
  success: { foreground: 'success', background: 'successTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
};

export const spacing = { xs: 4, sm: 8, gap: 12, card: 16, gutter: 20, lg: 24, xl: 32 };

export const radius = { control: 12, panel: 16, dialog: 20, pill: 999 };

export const sizes = {
  touchTarget: 44,
  regularPhoneWidth: 360,
  readableWidth: 840,
  cardColumnWidth: 340,
  formWidth: 440,
  dialogWidth: 320,
};

export const shadows = {
  card: '0 1px 2px rgba(17, 24, 39, 0.05)',
  raised: '0 1px 3px rgba(17, 24, 39, 0.14)',
  floating: '0 8px 20px rgba(17, 24, 39, 0.25)',
};

export const pressedStyle = { opacity: 0.65 };

/** Centers content, and keeps its lines short on a tablet. */
export const readableColumn = { width: '100%', maxWidth: sizes.readableWidth, alignSelf: 'center' };
