import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { artworkColors } from '../../theme/artworkColors';
import { useTheme } from '../../theme/useTheme';

export const SEED_OUTLINE =
  'M12 1 C16 4.6 18.8 10.4 18.8 15.4 C18.8 20 15.8 23 12 23 C8.2 23 5.2 20 5.2 15.4 C5.2 10.4 8 4.6 12 1Z';
const SEED_STRIPES =
  'M12 5.4 V20 M10 7.6 C8.2 11.6 7.8 15.6 8.9 18.6 M14 7.6 C15.8 11.6 16.2 15.6 15.1 18.6';

interface Props {
  size: number;
  /** An outline only, for a seed that is still to earn. */
  isEmpty?: boolean;
}

export function SeedIcon({ size, isEmpty }: Props) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <G
          transform="rotate(28 12 12)"
          stroke={isEmpty ? colors.outline : artworkColors.seedOutline}
          strokeWidth={1.15}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          <Path d={SEED_OUTLINE} fill={isEmpty ? 'none' : artworkColors.seed} />
          {!isEmpty && <Path d={SEED_STRIPES} fill="none" />}
        </G>
      </Svg>
    </View>
  );
}
