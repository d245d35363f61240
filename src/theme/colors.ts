export const lightColors = {
  background: '#F3F7F7',
  surface: '#FFFFFF',
  border: '#DCE5E6',
  text: '#12212B',
  secondaryText: '#55666F',
  onPrimary: '#FFFFFF',
  header: '#08756F',
  onHeader: '#FFFFFF',
  headerTile: '#238079',
  headerButton: '#FFFFFF',
  onHeaderButton: '#08756F',
  backdrop: 'rgba(12, 21, 25, 0.5)',
  primary: '#08756F',
  primaryContainer: '#DDF3F0',
  success: '#166534',
  successContainer: '#DCFCE7',
  warning: '#92400E',
  warningContainer: '#FEF3C7',
  error: '#B42318',
  errorContainer: '#FEE4E2',
  info: '#1E40AF',
  infoContainer: '#DBEAFE',
  neutral: '#475467',
  neutralContainer: '#EAECF0',
};

export type Colors = typeof lightColors;

export type ColorName = keyof Colors;

/** A foreground colour that has a matching `…Container` background. */
export type Tone = 'primary' | 'success' | 'warning' | 'error' | 'info' | 'neutral';

export const darkColors: Colors = {
  background: '#0C1519',
  surface: '#16232A',
  border: '#263740',
  text: '#EAF2F3',
  secondaryText: '#9FB2BA',
  onPrimary: '#05201E',
  header: '#102E31',
  onHeader: '#FFFFFF',
  headerTile: '#344D50',
  headerButton: '#4FD1C5',
  onHeaderButton: '#05201E',
  backdrop: 'rgba(0, 0, 0, 0.65)',
  primary: '#4FD1C5',
  primaryContainer: '#12393A',
  success: '#86EFAC',
  successContainer: '#123524',
  warning: '#FCD34D',
  warningContainer: '#3D2E0A',
  error: '#FDA29B',
  errorContainer: '#451A17',
  info: '#93C5FD',
  infoContainer: '#172C52',
  neutral: '#C3CBD5',
  neutralContainer: '#2A3640',
};
