import { type LiquidHue, type Palette, PALETTES } from '@/shared/theme/palette';

interface VesselColors {
  accent: string;
  glass: string;
  outline: string;
  backWave: string;
  liquidTop: string;
  liquidBottom: string;
}

/** Colours are `#RRGGBB` or `#RRGGBBAA`. */
export interface IosWidgetTheme {
  surface: string;
  foreground: string;
  secondary: string;
  undoFill: string;
  buttonFill: string;
  buttonText: string;
  inProgress: VesselColors;
  goalMet: VesselColors;
}

function createVesselColors({ text, fill, highlight, tint }: LiquidHue): VesselColors {
  return {
    accent: text,
    glass: `${tint}99`,
    outline: `${highlight}8C`,
    backWave: `${highlight}73`,
    liquidTop: highlight,
    liquidBottom: fill,
  };
}

function createTheme(palette: Palette): IosWidgetTheme {
  return {
    surface: palette.surface,
    foreground: palette.foreground,
    secondary: palette.secondary,
    undoFill: palette.inset,
    buttonFill: palette.water.tint,
    buttonText: palette.water.text,
    inProgress: createVesselColors(palette.water),
    goalMet: createVesselColors(palette.success),
  };
}

// A tinted or clear Home Screen discards colour and keeps opacity, so only opacity separates these.
const TINTED_VESSEL: VesselColors = {
  accent: '#FFFFFF',
  glass: '#FFFFFF14',
  outline: '#FFFFFF8C',
  backWave: '#FFFFFF26',
  liquidTop: '#FFFFFF66',
  liquidBottom: '#FFFFFF99',
};

export const IOS_WIDGET_THEMES = {
  light: createTheme(PALETTES.light),
  dark: createTheme(PALETTES.dark),
  tinted: {
    surface: '#00000000',
    foreground: '#FFFFFF',
    secondary: '#FFFFFFB8',
    undoFill: '#FFFFFF29',
    buttonFill: '#FFFFFF29',
    buttonText: '#FFFFFF',
    inProgress: TINTED_VESSEL,
    goalMet: TINTED_VESSEL,
  },
} satisfies Record<string, IosWidgetTheme>;
