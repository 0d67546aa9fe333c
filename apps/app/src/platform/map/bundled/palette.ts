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
    land: '#DFE4EB',
    sea: '#B9CADF',
    coast: '#A6B8CF',
    border: '#A9B1C0',
    grid: '#535C6E',
    glow: ['#E5E9EF', '#ECEFF3', '#F3F4F6', '#FAFAF8', '#FFFCF2', '#FFF7E3', '#FFF1CF'],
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
    glow: ['#141C2C', '#192336', '#1E2A41', '#24324C', '#2A3A57', '#314261', '#394A6A'],
    spark: '#FFC94D',
    city: COLORS.dark.text,
    town: '#B8C2D4',
    venue: '#8AD6A9',
    halo: 'rgba(11, 15, 23, 0.4)',
  },
};
