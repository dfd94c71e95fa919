import { Text } from 'react-native';

import { lightColors } from '../../theme/colors';

const FALLBACK_EMOJI = '🌱';
const MAX_EMOJI_LENGTH = 16;

interface Props {
  emoji: string;
  size: number;
}

/** An imported icon or avatar can be any text, which would not fit a tile. */
function isEmoji(text: string): boolean {
  return text.length <= MAX_EMOJI_LENGTH && /^\p{Extended_Pictographic}[^\w\s]*$/u.test(text);
}

export function Emoji({ emoji, size }: Props) {
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      // Android applies the alpha of the text colour to emoji, and its default is translucent.
      style={{ fontSize: size, lineHeight: Math.round(size * 1.25), color: lightColors.text }}
    >
      {isEmoji(emoji) ? emoji : FALLBACK_EMOJI}
    </Text>
  );
}
