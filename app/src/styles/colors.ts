/** The same in both themes. */
const fixedColors = {
  /** The fill of an open SOS or fall, and of nothing else. */
  emergency: '#C92A2F',
  pendingFall: '#B04A26',
  onEmergency: '#FFFFFF',
  onOffline: '#FFFFFF',
  /** Darkens `emergency` or `pendingFall` behind a chip. */
  emergencyOverlay: '#00000033',
  /** The brand colors are for drawings and fills, never for text. */
  brandTeal: '#35C2C1',
  brandTerracotta: '#E57E58',
};

export const lightColors = {
  ...fixedColors,
  background: '#F3F6F6',
  surface: '#FFFFFF',
  surfaceMuted: '#E9EEEE',
  border: '#DDE5E5',
  /** The outline of a control, which needs a contrast of 3:1. */
  controlBorder: '#7F9194',
  text: '#14262A',
  textSecondary: '#5A6B6E',
  primary: '#147574',
  onPrimary: '#FFFFFF',
  primaryContainer: '#E1F4F3',
  danger: '#C92A2F',
  dangerContainer: '#FDECEC',
  accent: '#B04A26',
  accentContainer: '#FFEFE7',
  warning: '#8A5A00',
  warningContainer: '#FFF3D6',
  offline: '#14262A',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...fixedColors,
  background: '#0E1718',
  surface: '#172325',
  surfaceMuted: '#233234',
  border: '#2C3D3F',
  controlBorder: '#64797C',
  text: '#EDF4F4',
  textSecondary: '#9DB0B2',
  primary: '#4FD1CF',
  onPrimary: '#06292A',
  primaryContainer: '#12393A',
  danger: '#FF8A8A',
  dangerContainer: '#3B1B1D',
  accent: '#F5A283',
  accentContainer: '#3A2219',
  warning: '#F2C25B',
  warningContainer: '#352B12',
  offline: '#42575A',
};

export interface ColorPair {
  foreground: ColorName;
  background: ColorName;
}

/** The color pairs of chips, icon tiles, notices and buttons. */
export const tones = {
  neutral: { foreground: 'textSecondary', background: 'surfaceMuted' },
  primary: { foreground: 'primary', background: 'primaryContainer' },
  primarySolid: { foreground: 'onPrimary', background: 'primary' },
  accent: { foreground: 'accent', background: 'accentContainer' },
  warning: { foreground: 'warning', background: 'warningContainer' },
  danger: { foreground: 'danger', background: 'dangerContainer' },
  emergency: { foreground: 'onEmergency', background: 'emergency' },
  pendingFall: { foreground: 'onEmergency', background: 'pendingFall' },
  offline: { foreground: 'onOffline', background: 'offline' },
  inverse: { foreground: 'surface', background: 'text' },
} as const satisfies Record<string, ColorPair>;

export type Tone = keyof typeof tones;

export const avatarColors = [
  { background: '#FBE3A6', foreground: '#664300' },
  { background: '#C9DCFA', foreground: '#1B4586' },
  { background: '#FAD0DD', foreground: '#85204A' },
  { background: '#E0D4F7', foreground: '#4A2C8C' },
  { background: '#CFEAC4', foreground: '#28571A' },
  { background: '#BFE9E7', foreground: '#0F5B5A' },
  { background: '#FBBFA6', foreground: '#7A2A0E' },
  { background: '#E8DAC8', foreground: '#5C4220' },
] as const;
