export interface Palette {
  readonly background: string;
  readonly surface: string;
  readonly line: string;
  readonly text: string;
  readonly secondary: string;
  /** Actions, and the strong beat. */
  readonly action: string;
  readonly onAction: string;
  /** The two beat colours are for shapes only: as text they lack contrast. */
  readonly normalBeat: string;
  readonly softBeat: string;
  /** One for each layer of a grid, also for shapes only. */
  readonly layers: readonly string[];
  /** The ground of a bar that is in the loop. */
  readonly looped: string;
  readonly danger: string;
  readonly scrim: string;
}

export const LIGHT: Palette = {
  background: '#F7F4EE',
  surface: '#FFFFFF',
  line: '#DDD7CB',
  text: '#1B1A17',
  secondary: '#625D53',
  action: '#A84A00',
  onAction: '#FFFFFF',
  normalBeat: '#1F6F78',
  softBeat: '#868074',
  layers: ['#6B4FB8', '#3F7A2A', '#B03A6E'],
  looped: '#E3F0F0',
  danger: '#B3261E',
  scrim: 'rgba(27, 26, 23, 0.45)',
};

export const DARK: Palette = {
  background: '#111318',
  surface: '#1C2028',
  line: '#2E3440',
  text: '#F3F1EC',
  secondary: '#A3A9B5',
  action: '#FFB13D',
  onAction: '#1B1300',
  normalBeat: '#4FB8C2',
  softBeat: '#727B8C',
  layers: ['#B39DFF', '#8FD16F', '#FF8FBC'],
  looped: '#15323A',
  danger: '#FF8A80',
  scrim: 'rgba(8, 9, 12, 0.66)',
};

export const SPACE = { xs: 4, s: 8, m: 12, l: 16, xl: 24 } as const;
export const RADIUS = { control: 12, card: 14, sheet: 22, round: 999 } as const;

/** The least that a thumb can hit. */
export const TOUCH = 44;
export const ROW_HEIGHT = 56;
/** Lists and forms stop growing here on a tablet. */
export const COLUMN_WIDTH = 720;

export const TYPE = {
  title: { fontSize: 28, fontWeight: '700' },
  heading: { fontSize: 20, fontWeight: '600' },
  strong: { fontSize: 16, fontWeight: '600' },
  body: { fontSize: 16, fontWeight: '400' },
  label: { fontSize: 13, fontWeight: '600' },
  caption: { fontSize: 13, fontWeight: '400' },
} as const;
