const light = {
  ground: '#F2F3F5',
  surface: '#FFFFFF',
  sunken: '#E8EAEF',
  rule: '#D9DCE3',
  /** The edge of a control, at 3:1 against its surface. */
  edge: '#858D9E',
  text: '#0F1420',
  quiet: '#535C6E',
  amber: '#FFB915',
  onAmber: '#0F1420',
  accent: '#805200',
  accentWash: '#FFF3D3',
  good: '#14683A',
  goodWash: '#DDF3E5',
  danger: '#B3231B',
  dangerWash: '#FCE7E5',
  board: '#0F1420',
  onBoard: '#F2F4F8',
  onBoardQuiet: '#A3ADC0',
  boardRule: '#2A3345',
  onSport: '#FFFFFF',
  scrim: 'rgba(6, 9, 15, 0.6)',
};

export type Colors = typeof light;
export type Scheme = 'light' | 'dark';

const dark: Colors = {
  ...light,
  ground: '#0B0F17',
  surface: '#141A26',
  sunken: '#202838',
  rule: '#2A3345',
  edge: '#66718A',
  text: '#F2F4F8',
  quiet: '#A3ADC0',
  accent: '#FFC94D',
  accentWash: '#33290F',
  good: '#6FDB9B',
  goodWash: '#11301F',
  danger: '#FF9188',
  dangerWash: '#3A1715',
  board: '#06090F',
  scrim: 'rgba(0, 0, 0, 0.7)',
};

export const COLORS: Record<Scheme, Colors> = { light, dark };

/** Lines and bars that stand for no sport. Each shows against both grounds. */
export const SERIES = {
  blue: '#3B76F0',
  orange: '#D9730D',
  teal: '#12968A',
  red: '#E0404F',
  violet: '#9163E8',
  slate: '#7886A0',
} as const;

export const SPACE = { xs: 4, s: 8, m: 12, l: 16, xl: 24, xxl: 32 } as const;
export const RADIUS = 3;
export const TARGET = 44;
export const FLOATING = { boxShadow: '0 2px 10px rgba(6, 9, 15, 0.28)' } as const;

/** The usual focus ring would not show on amber. */
export const RING_ON_AMBER = { outlineColor: light.onAmber, outlineOffset: -5 } as const;

/** From this width the app shows a side rail and two panes. */
export const WIDE = 1024;

/** The widest that a column of text or posts gets. */
export const READING = { width: '100%', maxWidth: 640, alignSelf: 'center' } as const;

/** The widest that a table, a grid or a dashboard gets. */
export const TABLE = { ...READING, maxWidth: 1240 } as const;

export const FONTS = { regular: 'Saira-Regular', semibold: 'Saira-SemiBold', bold: 'Saira-Bold' } as const;

export const TYPE = {
  clock: { fontFamily: FONTS.bold, fontSize: 72, lineHeight: 84 },
  display: { fontFamily: FONTS.bold, fontSize: 32, lineHeight: 40 },
  title: { fontFamily: FONTS.bold, fontSize: 24, lineHeight: 30 },
  heading: { fontFamily: FONTS.semibold, fontSize: 18, lineHeight: 24 },
  strong: { fontFamily: FONTS.semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 24 },
  small: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20 },
  smallStrong: { fontFamily: FONTS.semibold, fontSize: 14, lineHeight: 20 },
  label: {
    fontFamily: FONTS.semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
} as const;

/** How far a phone's text size enlarges each style. What is large already grows less, as the system's titles do. */
export const MAX_SCALE: Record<keyof typeof TYPE, number> = {
  clock: 1.2,
  display: 1.3,
  title: 1.5,
  heading: 1.8,
  strong: 2,
  body: 2,
  small: 2,
  smallStrong: 2,
  label: 2,
};
