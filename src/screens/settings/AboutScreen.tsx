import { version } from '../../../package.json';
import { Plant } from '../../components/artwork/Plant';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { ItemSummary } from '../../components/common/ItemSummary';
import { Column } from '../../components/common/Layout';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { IconTile } from '../../components/common/Tile';
import { useI18n } from '../../hooks/useI18n';
import { BackButton } from '../shared/HeaderButtons';

const TOPICS = [
  { icon: 'shield-checkmark', title: 'about.privacyTitle', text: 'about.privacyText' },
  { icon: 'share-outline', title: 'about.backupTitle', text: 'about.backupText' },
  { icon: 'document-text-outline', title: 'about.licenceTitle', text: 'about.licenceText' },
] as const;

export function AboutScreen() {
  const { t } = useI18n();
  return (
    <Screen header={<ScreenHeader title={t('about.title')} leading={<BackButton />} />}>
      <Column isCentered>
        <Plant stage="flower" size={96} />
        <AppText variant="heading">{t('common.appName')}</AppText>
        <AppText variant="caption" color="textSecondary">
          {t('about.version', { version })}
        </AppText>
      </Column>
      {TOPICS.map(({ icon, title, text }) => (
        <Card key={title}>
          <ItemSummary leading={<IconTile icon={icon} />} title={t(title)} />
          <AppText color="textSecondary">{t(text)}</AppText>
        </Card>
      ))}
    </Screen>
  );
}
