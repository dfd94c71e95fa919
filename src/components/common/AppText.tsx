import { Text, type TextProps } from 'react-native';

import type { ColorName } from '../../theme/colors';
import { fontScaleLimits, typography, type TextVariant } from '../../theme/typography';
import { useScreenSize, useTheme } from '../../theme/useTheme';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  /** For text in a cell that cannot grow with the system's font size. */
  isFixedSize?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered,
  isFixedSize,
  style,
  ...textProps
}: Props) {
  const { colors } = useTheme();
  const { isNarrow } = useScreenSize();
  // On a narrow screen the full card title size would break long words in the middle.
  const textStyle = typography[isNarrow && variant === 'cardTitle' ? 'bodyStrong' : variant];
  const isLarge = textStyle.fontSize >= typography.heading.fontSize;
  const scaleLimit = isLarge ? fontScaleLimits.large : fontScaleLimits.body;
  return (
    <Text
      maxFontSizeMultiplier={isFixedSize ? fontScaleLimits.fixed : scaleLimit}
      style={[
        textStyle,
        { color: colors[color], flexShrink: 1, minWidth: 0, maxWidth: '100%' },
        isCentered && { textAlign: 'center' },
        style,
      ]}
      {...textProps}
    />
  );
}
