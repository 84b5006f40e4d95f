/** The colours of one hue. `text` has a contrast of at least 4.5 on page, surface and `tint`. */
interface Hue {
  text: string;
  fill: string;
  tint: string;
}

export interface LiquidHue extends Hue {
  highlight: string;
}

export interface Palette {
  page: string;
  surface: string;
  inset: string;
  outline: string;
  foreground: string;
  inverse: string;
  secondary: string;
  backdrop: string;
  neutral: Hue;
  water: LiquidHue;
  protein: Hue;
  dose: Hue;
  success: LiquidHue;
  warning: Hue;
  danger: Hue;
}

export type HueName = 'neutral' | 'water' | 'protein' | 'dose' | 'success' | 'warning' | 'danger';
export type ColorScheme = 'light' | 'dark';

export const PALETTES = {
  light: {
    page: '#F5F3EF',
    surface: '#FFFFFF',
    inset: '#F1EEE9',
    outline: '#E8E4DD',
    foreground: '#1A1917',
    inverse: '#FCFBF9',
    secondary: '#68645C',
    backdrop: '#1A191799',
    neutral: { text: '#1A1917', fill: '#ABA69D', tint: '#F1EEE9' },
    water: { text: '#0F68C2', fill: '#2492EE', highlight: '#6CCBFA', tint: '#E4F2FD' },
    protein: { text: '#A9480F', fill: '#EE7F2D', tint: '#FDEFE2' },
    dose: { text: '#6746CC', fill: '#8A6DE9', tint: '#EFEAFC' },
    success: { text: '#14724F', fill: '#14A98A', highlight: '#6FE3CB', tint: '#E0F5ED' },
    warning: { text: '#85590B', fill: '#85590B', tint: '#FBF0D7' },
    danger: { text: '#B23626', fill: '#B23626', tint: '#FBE7E3' },
  },
  dark: {
    page: '#11100F',
    surface: '#1D1C1A',
    inset: '#292725',
    outline: '#302E2B',
    foreground: '#F5F3EF',
    inverse: '#1A1917',
    secondary: '#ABA69D',
    backdrop: '#000000B3',
    neutral: { text: '#F5F3EF', fill: '#68645C', tint: '#292725' },
    water: { text: '#7CC4FF', fill: '#2A8FEA', highlight: '#62C3F7', tint: '#152A3D' },
    protein: { text: '#FFB07A', fill: '#F28C40', tint: '#382415' },
    dose: { text: '#BBA8FF', fill: '#9A80F2', tint: '#292241' },
    success: { text: '#6FD9B0', fill: '#1BB394', highlight: '#6FE3CB', tint: '#143027' },
    warning: { text: '#EBC170', fill: '#EBC170', tint: '#352A12' },
    danger: { text: '#F58E7E', fill: '#F58E7E', tint: '#3A1F1B' },
  },
} as const satisfies Record<ColorScheme, Palette>;
