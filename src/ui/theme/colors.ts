export type Hue = 'blue' | 'green' | 'orange' | 'purple';

export const LIGHT_COLORS = {
  background: '#F5F4F0',
  surface: '#FFFFFF',
  surfaceMuted: '#EAE9E3',
  /** The selected segment of a segmented control. */
  surfaceRaised: '#FFFFFF',
  border: '#E2E0D9',
  /** The track of a switch that is off. */
  control: '#8A8FA0',
  text: '#151A2D',
  textMuted: '#5F6475',
  primary: '#2F43CC',
  onPrimary: '#FFFFFF',
  primaryMuted: '#E3E6FB',
  result: '#151A2D',
  accent: '#FFB627',
  onAccent: '#151A2D',
  accentMuted: '#FFEFC9',
  success: '#14784B',
  successMuted: '#E0F1E8',
  danger: '#C2321F',
  dangerMuted: '#FBE9E6',
  scrim: '#0C0E168C',
  blue: '#2F43CC',
  blueMuted: '#E3E6FB',
  green: '#14784B',
  greenMuted: '#E0F1E8',
  orange: '#AD4D07',
  orangeMuted: '#FAEDE1',
  purple: '#7A3BC9',
  purpleMuted: '#EFE6F9',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  background: '#0C0E16',
  surface: '#191C29',
  surfaceMuted: '#242838',
  surfaceRaised: '#3A405A',
  border: '#2A2E3F',
  control: '#6B7188',
  text: '#F2F3F8',
  textMuted: '#9CA1B5',
  primary: '#9AA8FF',
  onPrimary: '#0C0E16',
  primaryMuted: '#242B55',
  result: '#222A5C',
  accent: '#FFB627',
  onAccent: '#151A2D',
  accentMuted: '#352C17',
  success: '#5FD39B',
  successMuted: '#1F3635',
  danger: '#FF8C7A',
  dangerMuted: '#3A2830',
  scrim: '#000000A6',
  blue: '#9AA8FF',
  blueMuted: '#242B55',
  green: '#5FD39B',
  greenMuted: '#1F3635',
  orange: '#FFAE6B',
  orangeMuted: '#3A2F30',
  purple: '#C9A2FF',
  purpleMuted: '#322D4A',
};

/** Returns the palette inside a result card, which is dark in both themes. */
export function createResultColors({ result }: Colors): Colors {
  return {
    ...DARK_COLORS,
    result,
    surface: '#FFFFFF1C',
    surfaceMuted: '#FFFFFF1C',
    border: '#FFFFFF24',
    text: '#FFFFFF',
    textMuted: '#B4B9D0',
    successMuted: '#5FD39B29',
    dangerMuted: '#FF8C7A21',
  };
}
