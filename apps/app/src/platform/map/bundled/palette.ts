import { COLORS, type Scheme } from '@/ui/tokens';

export interface Palette {
  land: string;
  sea: string;
  coast: string;
  border: string;
  grid: string;
  /** From the edge of a village to the heart of a city. */
  glow: string[];
  /** A town seen from far above. */
  spark: string;
  city: string;
  town: string;
  venue: string;
  halo: string;
}

export const PALETTES: Record<Scheme, Palette> = {
  light: {
    land: '#E4E8EE',
    sea: '#BFCEE0',
    coast: '#A6B8CF',
    border: '#A9B1C0',
    grid: '#535C6E',
    glow: ['#EAEDF2', '#F0F2F5', '#F5F6F8', '#FAFAF9', '#FEFCF6', '#FFF9E9', '#FFF4D8'],
    spark: '#D99A1C',
    city: COLORS.light.text,
    town: COLORS.light.quiet,
    venue: COLORS.light.good,
    halo: 'rgba(250, 250, 249, 0.6)',
  },
  dark: {
    land: '#101622',
    sea: '#05080F',
    coast: '#2A3345',
    border: '#3C475E',
    grid: '#A3ADC0',
    glow: ['#131A29', '#172031', '#1C2639', '#222D41', '#293448', '#323B4D', '#3D4350'],
    spark: '#FFC94D',
    city: COLORS.dark.text,
    town: COLORS.dark.quiet,
    venue: '#7CC79B',
    halo: 'rgba(11, 15, 23, 0.4)',
  },
};
