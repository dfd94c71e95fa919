import Ionicons from '@expo/vector-icons/Ionicons';

import type { ColorName } from '../../theme/colors';
import { useTheme } from '../../theme/useTheme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
}

export function Icon({ name, size = 22, color = 'primary' }: Props) {
  const { colors } = useTheme();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
