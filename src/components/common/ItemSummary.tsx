import type { ReactElement, ReactNode } from 'react';

import { spacing } from '../../theme/spacing';
import { useScreenSize } from '../../theme/useTheme';
import { AppText } from './AppText';
import { Column, Row } from './Layout';

interface Props {
  leading: ReactNode;
  title: string | ReactElement;
  caption?: string;
  /** Moves under the text on a narrow screen, so that it never squeezes the title. */
  accessory?: ReactNode;
  /** Always stays at the end of the row. */
  trailing?: ReactNode;
  children?: ReactNode;
}

/** The picture, title and caption that start most cards. */
export function ItemSummary({ leading, title, caption, accessory, trailing, children }: Props) {
  const { isNarrow } = useScreenSize();
  return (
    <Row>
      {leading}
      <Column isFlexible>
        {typeof title === 'string' ? <AppText variant="cardTitle">{title}</AppText> : title}
        {children}
        {caption !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {caption}
          </AppText>
        )}
        {isNarrow && accessory && <Row style={{ marginTop: spacing.xs }}>{accessory}</Row>}
      </Column>
      {!isNarrow && accessory}
      {trailing}
    </Row>
  );
}
