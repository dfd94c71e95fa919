import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { Section } from '../../components/common/Section';
import { RowGroup, SettingsRow } from '../../components/common/SettingsRow';
import { useI18n } from '../../hooks/useI18n';
import { useAppNavigation } from '../shared/useAppNavigation';
import { DataSection } from './DataSection';
import { ReminderSection } from './ReminderSection';
import { useSystemSettings } from './useSystemSettings';

export function SettingsScreen() {
  const { t } = useI18n();
  const { openLanguageSettings } = useSystemSettings();
  const navigation = useAppNavigation();
  return (
    <Screen header={<ScreenHeader title={t('tabs.Settings')} />}>
      <ReminderSection />
      <Section label={t('settings.family')}>
        <RowGroup>
          <SettingsRow
            icon="people"
            title={t('settings.manageChildren')}
            onPress={() => navigation.navigate('ManageChildren')}
          />
          <SettingsRow
            icon="airplane"
            title={t('daysOff.title')}
            onPress={() => navigation.navigate('DaysOff')}
          />
        </RowGroup>
      </Section>
      <DataSection />
      <Section label={t('settings.app')}>
        <RowGroup>
          <SettingsRow
            icon="language"
            title={t('settings.language')}
            value={t('settings.languageName')}
            onPress={openLanguageSettings}
          />
          <SettingsRow
            icon="shield-checkmark"
            title={t('about.title')}
            onPress={() => navigation.navigate('About')}
          />
        </RowGroup>
      </Section>
    </Screen>
  );
}
