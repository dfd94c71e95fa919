import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '../../theme/spacing';
import { useHeaderGradient, useScreenSize } from '../../theme/useTheme';
import { Hills, Stars } from '../artwork/Landscape';
import { AppText } from './AppText';
import { Column, ContentColumn, Row } from './Layout';

const MAX_LARGE_TITLE_LENGTH = 16;

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** Sits before `trailing`, or on its own row when the screen is narrow. */
  accessory?: ReactNode;
  trailing?: ReactNode;
  children?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  leading,
  accessory,
  trailing,
  children,
}: ScreenHeaderProps) {
  const insets = useSafeAreaInsets();
  const gradient = useHeaderGradient();
  const { isNarrow } = useScreenSize();
  const isSmallTitle = isNarrow || title.length > MAX_LARGE_TITLE_LENGTH;
  return (
    <LinearGradient
      colors={gradient}
      start={{ x: 0.3, y: 0 }}
      end={{ x: 0.7, y: 1 }}
      style={{ paddingTop: Math.max(insets.top, spacing.md) + spacing.sm }}
    >
      <Stars />
      <ContentColumn>
        <Row gap="sm" style={styles.titleRow}>
          {leading}
          <Column isFlexible style={styles.titles}>
            {subtitle !== undefined && (
              <AppText variant="caption" color="onSkySecondary">
                {subtitle}
              </AppText>
            )}
            <AppText role="heading" variant={isSmallTitle ? 'heading' : 'title'} color="onSky">
              {title}
            </AppText>
          </Column>
          {!isNarrow && accessory}
          {trailing}
        </Row>
        {children}
        {isNarrow && accessory && <Row>{accessory}</Row>}
      </ContentColumn>
      <Hills />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  titleRow: { minHeight: sizes.touchTarget },
  titles: { paddingLeft: spacing.xs },
});
