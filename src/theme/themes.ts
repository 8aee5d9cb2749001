import colors from './colors.json';

export type ColorScheme = 'light' | 'dark';
export type ColorName = keyof typeof colors.light;

export interface Theme {
  colorScheme: ColorScheme;
  colors: Record<ColorName, string>;
  /** Values for the `boxShadow` style. */
  shadows: Record<'card' | 'floating' | 'footer', string>;
}

export const THEMES: Record<ColorScheme, Theme> = {
  light: {
    colorScheme: 'light',
    colors: colors.light,
    shadows: {
      card: '0 2px 8px rgba(15, 23, 42, 0.05)',
      floating: '0 6px 18px rgba(49, 46, 129, 0.32)',
      footer: '0 -2px 12px rgba(15, 23, 42, 0.06)',
    },
  },
  dark: {
    colorScheme: 'dark',
    colors: colors.dark,
    shadows: {
      card: '0 2px 8px rgba(2, 6, 23, 0.2)',
      floating: '0 6px 18px rgba(2, 6, 23, 0.55)',
      footer: '0 -2px 12px rgba(2, 6, 23, 0.3)',
    },
  },
};

/** Each has a contrast of at least 3:1 on the surface colour of both schemes. */
const SERIES_COLORS = ['#6366F1', '#0D9488', '#D97706', '#EC4899', '#0284C7', '#A855F7'] as const;

export function getSeriesColor(seriesIndex: number): string {
  return SERIES_COLORS[seriesIndex % SERIES_COLORS.length] ?? SERIES_COLORS[0];
}
