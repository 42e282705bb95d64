export const LIGHT_PALETTE = {
  background: '#F1F3EE',
  surface: '#FFFFFF',
  /** A control's track on `background` or `surface`. */
  surfaceVariant: '#E4E9E1',
  /** The selected part of a control that stands on `surfaceVariant`. */
  surfaceRaised: '#FFFFFF',
  outline: '#DDE3DA',
  onSurface: '#161B18',
  onSurfaceVariant: '#5E675E',
  primary: '#2C5745',
  primaryContainer: '#DFEAE2',
  onPrimary: '#FFFFFF',
  error: '#B42318',
  errorContainer: '#FBE9E7',
  warning: '#8F5409',
  warningContainer: '#F8EEDC',
  inverseSurface: '#232A26',
  onInverseSurface: '#F1F4F1',
  inversePrimary: '#A9D8C1',
  scrim: 'rgba(16, 20, 18, 0.45)',
};

export type Palette = typeof LIGHT_PALETTE;
export type ColorName = keyof Palette;

export const DARK_PALETTE: Palette = {
  background: '#101412',
  surface: '#1B201D',
  surfaceVariant: '#262D29',
  surfaceRaised: '#3B453F',
  outline: '#2A322D',
  onSurface: '#F1F4F1',
  onSurfaceVariant: '#9CA69F',
  primary: '#8FC3AA',
  primaryContainer: '#22342B',
  onPrimary: '#10231A',
  error: '#FF7B6E',
  errorContainer: '#3A1F1C',
  warning: '#E8B163',
  warningContainer: '#33291A',
  inverseSurface: '#E4E9E1',
  onInverseSurface: '#161B18',
  inversePrimary: '#2C5745',
  scrim: 'rgba(0, 0, 0, 0.6)',
};
