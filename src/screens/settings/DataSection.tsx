import { Section } from '../../components/common/Section';
import { RowGroup, SettingsRow } from '../../components/common/SettingsRow';
import { isExportOverdue } from '../../domain/dataSummary';
import { getTimestampDate } from '../../domain/dates';
import { useFamilyData, useToday } from '../../hooks/selectors';
import { useActions, useAppState } from '../../hooks/useAppStore';
import { useAsyncAction, useBlockingAction } from '../../hooks/useAsyncAction';
import { useI18n } from '../../hooks/useI18n';
import { useAppNavigation } from '../shared/useAppNavigation';
import { useConfirmation } from '../shared/useConfirmation';
import { useImport } from './useImport';

function RecoveryRow() {
  const { t } = useI18n();
  const { prepareRecovery, shareEarlierData } = useActions();
  const { requestConfirmation } = useConfirmation();
  const navigation = useAppNavigation();

  const recovering = useAsyncAction(async () => {
    if (await prepareRecovery()) {
      navigation.navigate('ImportConfirmation');
      return;
    }
    const isConfirmed = await requestConfirmation({
      title: t('backup.recoverFailedTitle'),
      message: t('backup.recoverFailedMessage'),
      confirmLabel: t('backup.recoverShare'),
    });
    if (isConfirmed) await shareEarlierData();
  });

  return (
    <SettingsRow
      icon="medkit-outline"
      title={t('backup.recover')}
      caption={t('backup.recoverHint')}
      isBusy={recovering.isRunning}
      onPress={recovering.run}
    />
  );
}

export function DataSection() {
  const { t, formatRecentDate } = useI18n();
  const exporting = useBlockingAction(useActions().exportData);
  const importing = useImport();
  const data = useFamilyData();
  const today = useToday();
  const lastExportAt = useAppState((state) => state.preferences.lastExportAt);
  const hasEarlierData = useAppState((state) => state.hasEarlierData);
  const lastExportText = lastExportAt
    ? t('backup.lastExport', { date: formatRecentDate(getTimestampDate(lastExportAt), today) })
    : undefined;

  return (
    <Section
      label={t('settings.data')}
      hint={isExportOverdue(data, lastExportAt, today) ? t('backup.exportHint') : undefined}
    >
      <RowGroup>
        <SettingsRow
          icon="share-outline"
          title={t('backup.export')}
          caption={exporting.isRunning ? t('backup.preparing') : lastExportText}
          isBusy={exporting.isRunning}
          onPress={exporting.run}
        />
        <SettingsRow
          icon="download-outline"
          title={t('backup.import')}
          caption={importing.isRunning ? t('backup.reading') : undefined}
          isBusy={importing.isRunning}
          onPress={importing.run}
        />
        {hasEarlierData && <RecoveryRow />}
      </RowGroup>
    </Section>
  );
}
