const BASE_COLORS = {
  light: {
    page: '#F6F6F6',
    card: '#FFFFFF',
    sheet: '#FFFFFF',
    inset: '#F3F3F3',
    divider: '#E3E3E3',
    outline: '#898989',
    text: '#2B2B2B',
    textMuted: '#666666',
    doseText: '#1A1A1A',
    onAccent: '#1A1A1A',
    onStatus: '#FFFFFF',
    success: '#127B4F',
    successTint: '#E8F5F0',
    warning: '#7A6110',
    warningTint: '#FCF6DC',
    danger: '#C62828',
    dangerTint: '#FDECEC',
    highlight: '#FFE082',
    onHighlight: '#1A1A1A',
    inverseSurface: '#2B2B2B',
    onInverse: '#FFFFFF',
    viewerPage: '#C7CFD6',
    paper: '#FFFFFF',
    scrim: '#00000088',
    transparent: '#00000000',
  },
  dark: {
    page: '#141414',
    card: '#1F1F1F',
    sheet: '#2B2B2B',
    inset: '#141414',
    divider: '#3A3A3A',
    outline: '#808080',
    text: '#F2F2F2',
    textMuted: '#B3B3B3',
    doseText: '#FFFFFF',
    onAccent: '#1A1A1A',
    onStatus: '#1A1A1A',
    success: '#66D1A3',
    successTint: '#16302A',
    warning: '#E2C051',
    warningTint: '#35301A',
    danger: '#F58A8A',
    dangerTint: '#3B2020',
    highlight: '#E2C051',
    onHighlight: '#1A1A1A',
    inverseSurface: '#3A3A3A',
    onInverse: '#FFFFFF',
    viewerPage: '#0A0A0A',
    paper: '#FFFFFF',
    scrim: '#000000AA',
    transparent: '#00000000',
  },
};

const ACCENT_COLORS = {
  medical: {
    light: {
      accentFill: '#F7941E',
      accentBorder: '#CC7206',
      accentText: '#AD5300',
      accentTint: '#FFF4E8',
      accentOnInverse: '#FFB366',
    },
    dark: {
      accentFill: '#FF9A3E',
      accentBorder: '#FF9A3E',
      accentText: '#FFB366',
      accentTint: '#3A2A16',
      accentOnInverse: '#FFB366',
    },
  },
  operations: {
    light: {
      accentFill: '#74ACDA',
      accentBorder: '#3670A1',
      accentText: '#2F6694',
      accentTint: '#EAF2F9',
      accentOnInverse: '#9FC2DF',
    },
    dark: {
      accentFill: '#74ACDA',
      accentBorder: '#74ACDA',
      accentText: '#9FC2DF',
      accentTint: '#1B2C3B',
      accentOnInverse: '#9FC2DF',
    },
  },
};

/** The text and background tokens of each tone that badges, notices and tiles take. */
export const TONES = {
  neutral: { color: 'textMuted', background: 'inset' },
  accent: { color: 'accentText', background: 'accentTint' },
  success: { color: 'success', background: 'successTint' },
  warning: { color: 'warning', background: 'warningTint' },
  danger: { color: 'danger', background: 'dangerTint' },
};

/**
 * @param {'light' | 'dark'} scheme
 * @param {'medical' | 'operations'} mode Selects the accent.
 */
export function createTheme(scheme, mode) {
  return {
    isDark: scheme === 'dark',
    colors: { ...BASE_COLORS[scheme], ...ACCENT_COLORS[mode][scheme] },
  };
}
