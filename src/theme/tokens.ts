import type { TextStyle } from 'react-native';

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADIUS = { control: 12, card: 16, pill: 999 } as const;

export const ICON_SIZE = { sm: 14, md: 18, lg: 22 } as const;

export const MIN_TARGET_SIZE = 44;
export const DIALOG_WIDTH = 560;
export const MAX_CONTENT_WIDTH = 1280;
export const TRANSITION_DURATION_MS = 180;

export const TYPOGRAPHY = {
  display: { fontSize: 36, lineHeight: 42, fontWeight: '700', letterSpacing: -0.8 },
  title: { fontSize: 24, lineHeight: 30, fontWeight: '700', letterSpacing: -0.4 },
  subtitle: { fontSize: 20, lineHeight: 26, fontWeight: '600', letterSpacing: -0.3 },
  heading: { fontSize: 17, lineHeight: 22, fontWeight: '600', letterSpacing: -0.2 },
  bodyStrong: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 20, fontWeight: '400' },
  captionStrong: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  smallStrong: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  small: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
  overline: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '600',
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;
