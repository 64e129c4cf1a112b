/** `far`, `middle`, `near` and `shadow` are the depth layers, from the horizon to the viewer. */
export interface Palette {
  sky: [top: string, middle: string, horizon: string];
  light: string;
  far: string;
  middle: string;
  near: string;
  shadow: string;
  water: string;
  accent: string;
}

export const DAY_PALETTES: Palette[] = [
  {
    sky: ['#0F6B50', '#4DA583', '#F6E7B0'],
    light: '#FFF7DB',
    far: '#7FCBA8',
    middle: '#34B27D',
    near: '#047857',
    shadow: '#06402F',
    water: '#5CC2B0',
    accent: '#F2704B',
  },
  {
    sky: ['#3D9BD1', '#9AD6E8', '#FDF1D3'],
    light: '#FFFBEB',
    far: '#8DBBD3',
    middle: '#4E9BA8',
    near: '#21707A',
    shadow: '#14424F',
    water: '#35B5C4',
    accent: '#EF6A4C',
  },
  {
    sky: ['#D9566B', '#F59667', '#FFDF9E'],
    light: '#FFF4D6',
    far: '#DE8580',
    middle: '#A85573',
    near: '#6B3560',
    shadow: '#3B2145',
    water: '#E58F7E',
    accent: '#F7B538',
  },
  {
    sky: ['#6C6FC4', '#D9A0C6', '#FFE1C4'],
    light: '#FFF6E5',
    far: '#A99BD3',
    middle: '#7570B5',
    near: '#48498C',
    shadow: '#272A5A',
    water: '#8F9FDC',
    accent: '#F2685C',
  },
  {
    sky: ['#2B8C96', '#A5D0B5', '#FFE3A0'],
    light: '#FFF8E0',
    far: '#E3B778',
    middle: '#CF7F4B',
    near: '#96492F',
    shadow: '#4F2A22',
    water: '#3FA7A6',
    accent: '#D9412F',
  },
];

export const NIGHT_PALETTES: Palette[] = [
  {
    sky: ['#0B1437', '#283A7A', '#C8708A'],
    light: '#FFE6A3',
    far: '#4A4C8F',
    middle: '#2E3570',
    near: '#1B2150',
    shadow: '#0C1030',
    water: '#22306B',
    accent: '#F4604E',
  },
  {
    sky: ['#04222B', '#0B5257', '#58B398'],
    light: '#FFEBB0',
    far: '#1F7A72',
    middle: '#125658',
    near: '#0A3940',
    shadow: '#041E25',
    water: '#0E4D55',
    accent: '#F58A3C',
  },
  {
    sky: ['#1C0F3A', '#5A2472', '#F0805F'],
    light: '#FFE2A8',
    far: '#84397D',
    middle: '#562668',
    near: '#35184D',
    shadow: '#190B2C',
    water: '#47226A',
    accent: '#FF5C7A',
  },
];

export const CREAM = '#FFF8EA';
export const TERRACOTTA = '#C4552F';
export const VERMILION = '#E0432B';
export const GOLD = '#F7BE2E';
export const LEAF_GREEN = '#2F9463';
export const WALL_COLORS = ['#FBE3B8', '#F4A988', '#F6CB62', '#FFF3E0', '#9CCFD0', '#EC8C7C'];
export const PRODUCE_COLORS = ['#E5482F', '#F59324', '#F7CF3B', '#79B544', '#8B4A9C', '#D93A5B'];
export const TABLE_COLORS = ['#1F8A70', '#E9A23B', '#D9674E', '#3C7FA8', '#E7A9A0', '#6C5FA7'];
