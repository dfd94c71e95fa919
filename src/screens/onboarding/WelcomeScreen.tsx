import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GardenScene, Moon } from '../../components/artwork/GardenScene';
import { Horizon, Stars } from '../../components/artwork/Landscape';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { ItemSummary } from '../../components/common/ItemSummary';
import { Column, ContentColumn, Row } from '../../components/common/Layout';
import { Screen } from '../../components/common/Screen';
import { EmojiTile } from '../../components/common/Tile';
import { useI18n } from '../../hooks/useI18n';
import { artworkColors } from '../../theme/artworkColors';
import { spacing } from '../../theme/spacing';
import { HeaderGradientContext, useScreenSize, useTheme } from '../../theme/useTheme';
import { useImport } from '../settings/useImport';
import { useAppNavigation } from '../shared/useAppNavigation';

const STEPS = [
  { emoji: '🎒', title: 'welcome.chooseTitle', text: 'welcome.chooseText' },
  { emoji: '🌙', title: 'welcome.reviewTitle', text: 'welcome.reviewText' },
  { emoji: '🌸', title: 'welcome.bloomTitle', text: 'welcome.bloomText' },
] as const;

function WelcomeHeader() {
  const { t } = useI18n();
  const { gradients } = useTheme();
  const { isShort } = useScreenSize();
  const paddingTop = useSafeAreaInsets().top + spacing.xxl;
  return (
    <>
      <LinearGradient colors={gradients.night} style={{ paddingTop }}>
        <Stars />
        <ContentColumn>
          <Row style={styles.brandRow}>
            <Column isFlexible style={!isShort && styles.spaciousBrand}>
              <AppText role="heading" variant="brand" color="onSky">
                {t('common.appName')}
              </AppText>
              <AppText variant={isShort ? 'cardTitle' : 'heading'} color="onSkyAccent">
                {t('welcome.tagline')}
              </AppText>
            </Column>
            <Moon />
          </Row>
        </ContentColumn>
        <GardenScene plantSize={isShort ? 96 : 160} />
      </LinearGradient>
      <Horizon color={artworkColors.nearHill} />
    </>
  );
}

export function WelcomeScreen() {
  const { t } = useI18n();
  const { gradients } = useTheme();
  const navigation = useAppNavigation();
  const importing = useImport();
  return (
    <HeaderGradientContext value={gradients.night}>
      <Screen
        header={<WelcomeHeader />}
        footer={
          <>
            <Button
              title={t('welcome.addChild')}
              onPress={() => navigation.navigate('ChildEditor', {})}
            />
            <Button
              title={t('welcome.restore')}
              variant="ghost"
              size="small"
              isBusy={importing.isRunning}
              onPress={importing.run}
            />
          </>
        }
      >
        <Column gap="lg" style={styles.steps}>
          {STEPS.map(({ emoji, title, text }) => (
            <ItemSummary
              key={title}
              leading={<EmojiTile emoji={emoji} />}
              title={t(title)}
              caption={t(text)}
            />
          ))}
        </Column>
      </Screen>
    </HeaderGradientContext>
  );
}

const styles = StyleSheet.create({
  brandRow: { alignItems: 'flex-start', paddingHorizontal: spacing.sm },
  spaciousBrand: { paddingVertical: spacing.xxxl },
  steps: { paddingTop: spacing.md, paddingHorizontal: spacing.sm },
});
