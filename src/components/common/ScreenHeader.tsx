import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '../../theme/spacing';
import { useHeaderGradient, useScreenSize } from '../../theme/useTheme';
import { Horizon, Stars } from '../artwork/Landscape';
import { AppText } from './AppText';
import { Column, ContentColumn, Row } from './Layout';

const MAX_LARGE_TITLE_LENGTH = 16;

// The top keeps the first colour, so that it blends with ScreenFrame's status bar backdrop.
const GRADIENT_LOCATIONS = [0.25, 1] as const;

interface Props {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  children?: ReactNode;
}

export function ScreenHeader({ title, subtitle, leading, trailing, children }: Props) {
  const insets = useSafeAreaInsets();
  const gradient = useHeaderGradient();
  const { isNarrow } = useScreenSize();
  const isSmallTitle = isNarrow || title.length > MAX_LARGE_TITLE_LENGTH;
  const paddingTop = Math.max(insets.top, spacing.md) + spacing.sm;
  return (
    <>
      <LinearGradient
        colors={gradient}
        locations={GRADIENT_LOCATIONS}
        style={[styles.sky, { paddingTop }]}
      >
        <Stars />
        <ContentColumn>
          <Row gap="sm" style={styles.titleRow}>
            {leading}
            <Column isFlexible style={styles.titles}>
              {subtitle !== undefined && (
                <AppText variant="caption" color="onSkySecondary" numberOfLines={2}>
                  {subtitle}
                </AppText>
              )}
              <AppText
                role="heading"
                variant={isSmallTitle ? 'heading' : 'title'}
                color="onSky"
                numberOfLines={2}
              >
                {title}
              </AppText>
            </Column>
            {trailing}
          </Row>
          {children}
        </ContentColumn>
      </LinearGradient>
      <Horizon color={gradient[1]} />
    </>
  );
}

const styles = StyleSheet.create({
  sky: { paddingBottom: spacing.sm },
  titleRow: { minHeight: sizes.touchTarget },
  titles: { paddingLeft: spacing.xs },
});
