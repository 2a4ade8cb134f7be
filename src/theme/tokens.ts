const light = {
  page: '#F8FAFC',
  card: '#FFFFFF',
  inset: '#F1F5F9',
  tile: '#E3EFFD',
  border: '#E2E8F0',
  fieldBorder: '#8494A9',
  text: '#273449',
  muted: '#55657C',
  link: '#0072B5',
  action: '#006BFF',
  onAction: '#FFFFFF',
  onActionTint: 'rgba(255, 255, 255, 0.16)',
  hero: '#EDF5FF',
  heroBorder: '#BCD5F0',
  gain: '#15803D',
  loss: '#B91C1C',
  open: '#ECFDF3',
  openBorder: '#BBF7D0',
  warning: '#854D0E',
  warningFill: '#FEF6DC',
  lossFill: '#FEF1F1',
  scrim: 'rgba(8, 19, 32, 0.55)',
};

export type Colors = typeof light;

const dark: Colors = {
  ...light,
  page: '#081320',
  card: '#102334',
  inset: '#142A3D',
  tile: '#081320',
  border: '#294157',
  fieldBorder: '#56718A',
  text: '#F3F7FC',
  muted: '#9FB1C5',
  link: '#50C7EF',
  hero: '#0B2540',
  heroBorder: '#19466F',
  gain: '#35D779',
  loss: '#FF959C',
  open: '#0B2A24',
  openBorder: '#24664F',
  warning: '#F8CF6B',
  warningFill: '#33290F',
  lossFill: '#3A1A22',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

export const PALETTES = { light, dark };

/** The colours that text and icons may take. */
export type Tone = 'text' | 'muted' | 'link' | 'gain' | 'loss' | 'warning' | 'onAction';

export const RADIUS = { card: 18, control: 12, sheet: 26, round: 999 };
export const SPACE = { tiny: 4, small: 8, medium: 12, gutter: 16 };
export const TOUCH = { least: 48, field: 54, main: 76 };
export const WIDTH = { content: 600, twoColumnsFrom: 680, twoColumns: 1040 };
export const PRESSED = { opacity: 0.6 };

const FONT = {
  regular: 'Inter_400Regular',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const TYPE = {
  hero: { fontFamily: FONT.bold, fontSize: 48, letterSpacing: -1 },
  title: { fontFamily: FONT.bold, fontSize: 30, letterSpacing: -0.6 },
  metric: { fontFamily: FONT.bold, fontSize: 21, letterSpacing: -0.4 },
  heading: { fontFamily: FONT.bold, fontSize: 18, letterSpacing: -0.2 },
  strong: { fontFamily: FONT.semiBold, fontSize: 16 },
  body: { fontFamily: FONT.regular, fontSize: 16 },
  label: { fontFamily: FONT.semiBold, fontSize: 14 },
  hint: { fontFamily: FONT.regular, fontSize: 14 },
  tag: { fontFamily: FONT.semiBold, fontSize: 12 },
};
