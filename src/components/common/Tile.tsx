import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getChildColor } from '../../theme/childColors';
import type { ColorName } from '../../theme/colors';
import { useTheme } from '../../theme/useTheme';
import { Emoji } from './Emoji';
import { Icon, type IconName } from './Icon';

const EMOJI_RATIO = 0.58;
const CORNER_RATIO = 0.3;

interface Props {
  size: number;
  backgroundColor: string;
  isRound?: boolean;
  children: ReactNode;
}

export function Tile({ size, backgroundColor, isRound, children }: Props) {
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size * (isRound ? 0.5 : CORNER_RATIO),
        backgroundColor,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      {children}
    </View>
  );
}

interface EmojiTileProps {
  emoji: string;
  size?: number;
  tint?: ColorName;
  isRound?: boolean;
}

export function EmojiTile({ emoji, size = 52, tint = 'primaryTint', isRound }: EmojiTileProps) {
  const { colors } = useTheme();
  return (
    <Tile size={size} backgroundColor={colors[tint]} isRound={isRound}>
      <Emoji emoji={emoji} size={size * EMOJI_RATIO} />
    </Tile>
  );
}

export function IconTile({ icon }: { icon: IconName }) {
  const { colors } = useTheme();
  return (
    <Tile size={36} backgroundColor={colors.primaryTint}>
      <Icon name={icon} size={20} />
    </Tile>
  );
}

interface AvatarProps {
  child: { avatar: string; color: string };
  size?: number;
}

export function Avatar({ child, size = 36 }: AvatarProps) {
  return (
    <Tile size={size} backgroundColor={getChildColor(child.color).tint} isRound>
      <Emoji emoji={child.avatar} size={size * EMOJI_RATIO} />
    </Tile>
  );
}
