import { COLORS, type Scheme } from '@/ui/tokens';

export interface Palette {
  land: string;
  sea: string;
  coast: string;
  border: string;
  grid: string;
  /** From the edge of a village to the heart of a city. */
  glow: [string, string, string, string];
  /** A town seen from far above. */
  spark: string;
  city: string;
  town: string;
  venue: string;
  halo: string;
}

export const PALETTES: Record<Scheme, Palette> = {
  light: {
    land: '#EDEFF2',
    sea: '#C9D6E5',
    coast: '#AFC0D4',
    border: '#A9B1C0',
    grid: '#535C6E',
    glow: ['#F5F5F5', '#FCFAF5', '#FFF7E3', '#FFEFC7'],
    spark: '#D99A1C',
    city: COLORS.light.text,
    town: COLORS.light.quiet,
    venue: COLORS.light.good,
    halo: 'rgba(255, 253, 247, 0.7)',
  },
  dark: {
    land: '#111723',
    sea: '#060A12',
    coast: '#2A3345',
    border: '#3C475E',
    grid: '#A3ADC0',
    glow: ['#171E2B', '#20252F', '#2D2D2F', '#3F382B'],
    spark: '#FFC94D',
    city: COLORS.dark.text,
    town: COLORS.dark.quiet,
    venue: '#7CC79B',
    halo: 'rgba(11, 15, 23, 0.55)',
  },
};
