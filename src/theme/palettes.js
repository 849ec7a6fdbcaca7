// The hero keeps its colours in both schemes.
const sharedColors = {
  heroGradient: ['#C23E0C', '#CF4510', '#F58345'],
  onHero: '#FFFFFF',
  onHeroButton: '#B23A0B',
  heroButtonMuted: 'rgba(60, 14, 0, 0.42)',
  progress: '#F16733',
  chartRegular: '#5B8DEF',
  chartOvertime: '#F2B21B',
  badge: '#BE123C',
  onBadge: '#FFFFFF',
  // A QR code scans reliably only as dark on light.
  qrForeground: '#1A1D26',
  qrBackground: '#FFFFFF',
};

export const lightPalette = {
  colors: {
    ...sharedColors,
    background: '#F5F5F8',
    surface: '#FFFFFF',
    surfaceMuted: '#ECEDF1',
    text: '#1A1D26',
    textMuted: '#5F6775',
    border: '#E5E7EB',
    controlBorder: '#8A919E',
    primary: '#CF4510',
    onPrimary: '#FFFFFF',
    progressPending: '#FFC2A1',
    backdrop: 'rgba(16, 17, 21, 0.5)',
  },
  tones: {
    brand: { foreground: '#B23A0B', fill: '#FFEBDD' },
    danger: { foreground: '#BE123C', fill: '#FFE4E9' },
    warning: { foreground: '#854D0E', fill: '#FEF0C0' },
    success: { foreground: '#116B3A', fill: '#DCF7E6' },
    info: { foreground: '#1D4ED8', fill: '#E0EAFF' },
    teal: { foreground: '#0F6B63', fill: '#D5F5F0' },
    violet: { foreground: '#6D28D9', fill: '#EEE7FF' },
    neutral: { foreground: '#5F6775', fill: '#ECEDF1' },
  },
  shadows: {
    card: '0 2px 8px rgba(26, 29, 38, 0.05)',
    raised: '0 8px 24px rgba(26, 29, 38, 0.2)',
    hero: '0 8px 20px rgba(207, 69, 16, 0.22)',
  },
};

export const darkPalette = {
  colors: {
    ...sharedColors,
    background: '#101115',
    surface: '#1B1D23',
    surfaceMuted: '#272A32',
    text: '#F3F4F6',
    textMuted: '#A0A7B4',
    border: '#2C2F38',
    controlBorder: '#6B7280',
    primary: '#FF8A55',
    onPrimary: '#1A0E08',
    progressPending: '#8A4A2B',
    backdrop: 'rgba(0, 0, 0, 0.65)',
  },
  tones: {
    brand: { foreground: '#FFA77E', fill: '#3A2216' },
    danger: { foreground: '#FF9DB0', fill: '#43161F' },
    warning: { foreground: '#FAD271', fill: '#3B2E0C' },
    success: { foreground: '#7BE0A4', fill: '#12331F' },
    info: { foreground: '#A5C0FF', fill: '#1A2850' },
    teal: { foreground: '#7ADDD0', fill: '#0F3431' },
    violet: { foreground: '#C9B4FF', fill: '#2C2052' },
    neutral: { foreground: '#A0A7B4', fill: '#272A32' },
  },
  shadows: {
    card: '0 2px 8px rgba(0, 0, 0, 0.2)',
    raised: '0 8px 24px rgba(0, 0, 0, 0.55)',
    hero: '0 8px 20px rgba(207, 69, 16, 0.18)',
  },
};
