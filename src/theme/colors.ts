export type Gradient = readonly [string, string];

/** Colours that are the same in both schemes, because they sit on the sky or on a fill. */
const fixedColors = {
  onSky: '#FFFFFF',
  onSkySecondary: '#EEF2FA',
  onSkyAccent: '#FFD166',
  skyOverlay: 'rgba(255, 255, 255, 0.13)',
  skyTrack: 'rgba(255, 255, 255, 0.22)',
  onBright: '#0F2952',
  successFill: '#188046',
  successBorder: '#4CC77B',
  onSuccess: '#FFFFFF',
  scrim: 'rgba(3, 9, 20, 0.68)',
  transparent: 'transparent',
};

export const lightColors = {
  ...fixedColors,
  background: '#F4F6FB',
  card: '#FFFFFF',
  border: '#E2E8F0',
  outline: '#7C8BA1',
  text: '#0D1B2A',
  textSecondary: '#56657C',
  primary: '#0F2952',
  onPrimary: '#FFFFFF',
  primaryTint: '#E8EEF9',
  successText: '#17703E',
  successTint: '#DDF5E6',
  seedText: '#8F4E00',
  seedTint: '#FEF3E2',
  danger: '#B42318',
  dangerTint: '#FDECEA',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...fixedColors,
  background: '#0D1B2A',
  card: '#16293F',
  border: '#27446A',
  outline: '#7288A6',
  text: '#F4F6FB',
  textSecondary: '#A5B4C8',
  primary: '#FFD166',
  onPrimary: '#0F2952',
  primaryTint: '#1E3A5F',
  successText: '#5FD68F',
  successTint: '#153F33',
  seedText: '#FFD166',
  seedTint: '#40331A',
  danger: '#FF9C94',
  dangerTint: '#43262C',
};

export type Gradients = Record<'header' | 'night' | 'accent' | 'primary', Gradient>;

export const lightGradients: Gradients = {
  header: ['#0F2952', '#1E4A8A'],
  night: ['#081730', '#1E4A8A'],
  accent: ['#FFD166', '#F5A623'],
  primary: ['#1E4A8A', '#0F2952'],
};

export const darkGradients: Gradients = {
  header: ['#081730', '#1B3F78'],
  night: ['#081730', '#1B3F78'],
  accent: lightGradients.accent,
  primary: lightGradients.accent,
};
