/** `value` is what a child stores. It carries white text at 6:1 or more. */
export const CHILD_COLORS = [
  {
    name: 'red',
    value: '#B0353A',
    gradient: ['#862130', '#B0353A'],
    tint: '#FFD9D6',
    swatch: '#FF8A85',
  },
  {
    name: 'orange',
    value: '#9C4A08',
    gradient: ['#743405', '#9C4A08'],
    tint: '#FFE3C7',
    swatch: '#FFAA5C',
  },
  {
    name: 'yellow',
    value: '#7A5C00',
    gradient: ['#574100', '#7A5C00'],
    tint: '#FFF0B8',
    swatch: '#FFD84D',
  },
  {
    name: 'green',
    value: '#1F6B3A',
    gradient: ['#134C28', '#1F6B3A'],
    tint: '#D3F3DC',
    swatch: '#6FD58F',
  },
  {
    name: 'teal',
    value: '#0B6862',
    gradient: ['#064945', '#0B6862'],
    tint: '#CDF2EE',
    swatch: '#55D3C8',
  },
  {
    name: 'blue',
    value: '#1B5FA3',
    gradient: ['#114378', '#1B5FA3'],
    tint: '#D5E9FF',
    swatch: '#72B6FA',
  },
  {
    name: 'purple',
    value: '#6245B8',
    gradient: ['#452E8C', '#6245B8'],
    tint: '#E8DDFF',
    swatch: '#B19AF7',
  },
  {
    name: 'pink',
    value: '#A32E74',
    gradient: ['#7A1F56', '#A32E74'],
    tint: '#FFDAEE',
    swatch: '#F991C9',
  },
] as const;

/** An imported colour can be anything, so an unknown `value` is drawn in blue. */
export function getChildColor(value: string) {
  return CHILD_COLORS.find((color) => color.value === value.toUpperCase()) ?? CHILD_COLORS[5];
}
