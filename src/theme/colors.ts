// A relative path, because the desktop's Vite configuration loads this file without the alias.
import { parseHexChannels } from '../utils/parseHexChannels';

export type Tone = 'accent' | 'success' | 'warning' | 'error' | 'info' | 'neutral';
export type TextColor = Tone | 'text' | 'textSecondary' | 'onAccent';
type SurfaceColor =
  'background' | 'surface' | 'elevated' | 'border' | 'backdrop' | 'filamentBackdrop';

export interface Palette {
  /** Every `TextColor` except `onAccent` has 4.5:1 contrast on the three backgrounds. */
  colors: Record<TextColor | SurfaceColor, string>;
  /** For bars and charts only: these do not have enough contrast for text. */
  fills: Record<Tone, string>;
}

const TINT_OPACITY = 0.13;

const DARK_TONES: Record<Tone, string> = {
  accent: '#2DD4BF',
  success: '#4ADE80',
  warning: '#FBBF24',
  error: '#FB8A8A',
  info: '#7DB4FF',
  neutral: '#A9AEB5',
};

export const DARK_PALETTE: Palette = {
  colors: {
    ...DARK_TONES,
    background: '#17181A',
    surface: '#232528',
    elevated: '#303338',
    border: '#34373C',
    backdrop: '#000000A6',
    filamentBackdrop: '#5E646D',
    text: '#F5F6F7',
    textSecondary: '#A9AEB5',
    onAccent: '#06231F',
  },
  fills: DARK_TONES,
};

export const LIGHT_PALETTE: Palette = {
  colors: {
    accent: '#0B6B63',
    success: '#166534',
    warning: '#92400E',
    error: '#B91C1C',
    info: '#1D4ED8',
    neutral: '#565C64',
    background: '#F4F5F6',
    surface: '#FFFFFF',
    elevated: '#E9EBEE',
    border: '#DDE0E4',
    backdrop: '#12141666',
    filamentBackdrop: '#B4BAC2',
    text: '#121416',
    textSecondary: '#565C64',
    onAccent: '#FFFFFF',
  },
  fills: {
    accent: '#0D9488',
    success: '#16A34A',
    warning: '#D97706',
    error: '#DC2626',
    info: '#2563EB',
    neutral: '#8A9099',
  },
};

/** Returns `colorHex` (#RRGGBB) at `opacity`. The default is the background of a pill. */
export function createTint(colorHex: string, opacity = TINT_OPACITY): string {
  const alpha = Math.round(opacity * 255);
  return `${colorHex}${alpha.toString(16).padStart(2, '0')}`;
}

/** True for near-black on the dark theme and near-white on the light one, which need `filamentBackdrop`. */
export function isLowContrast(colorHex: string, isDark: boolean): boolean {
  const [red, green, blue] = parseHexChannels(colorHex);
  const luma = (0.299 * red + 0.587 * green + 0.114 * blue) / 255;
  return isDark ? luma < 0.3 : luma > 0.82;
}
