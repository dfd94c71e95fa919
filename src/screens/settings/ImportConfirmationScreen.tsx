import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { Column, Row } from '../../components/common/Layout';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { summarizeData } from '../../domain/dataSummary';
import { useActions, useStateGetter } from '../../hooks/useAppStore';
import { useBlockingAction } from '../../hooks/useAsyncAction';
import { useI18n } from '../../hooks/useI18n';
import type { ScreenProps } from '../../navigation/routes';
import { CloseButton } from '../shared/HeaderButtons';

function SummaryCard({
  title,
  summary,
}: {
  title: string;
  summary: ReturnType<typeof summarizeData>;
}) {
  const { t, formatDate } = useI18n();
  const { childCount, missionCount, lastReviewDate } = summary;
  const rows = [
    [t('common.children'), childCount],
    [t('tabs.Missions'), missionCount],
    [
      t('backup.lastReview'),
      lastReviewDate ? formatDate(lastReviewDate, 'short') : t('backup.none'),
    ],
  ];
  return (
    <Card
      accessible
      role="group"
      aria-label={[title, ...rows.map((row) => row.join(' '))].join(', ')}
      style={styles.card}
    >
      <AppText variant="bodyStrong" color="primary" isFixedSize style={styles.cardTitle}>
        {title}
      </AppText>
      {rows.map(([label, value]) => (
        <Column key={label}>
          <AppText variant="caption" color="textSecondary" isFixedSize>
            {label}
          </AppText>
          <AppText variant="bodyStrong" isFixedSize>
            {value}
          </AppText>
        </Column>
      ))}
    </Card>
  );
}

/** Read once, so that the comparison does not change while the screen closes after an import. */
function useComparison() {
  const getState = useStateGetter();
  const [comparison] = useState(() => {
    const { data, pendingImport } = getState();
    return (
      pendingImport && {
        incoming: summarizeData(pendingImport.data),
        current: summarizeData(data),
        isRecovery: pendingImport.earlierDocument !== null,
        hasCurrentData: data.children.length > 0 || data.rewards.length > 0,
      }
    );
  });
  return comparison;
}

export function ImportConfirmationScreen({ navigation }: ScreenProps<'ImportConfirmation'>) {
  const { t } = useI18n();
  const { confirmImport, clearPendingImport, exportData } = useActions();
  const comparison = useComparison();
  const exporting = useBlockingAction(exportData);
  const importing = useBlockingAction(async () => {
    if (await confirmImport()) navigation.popTo('Home', { screen: 'Today' });
  });
  useEffect(
    () => navigation.addListener('beforeRemove', clearPendingImport),
    [navigation, clearPendingImport],
  );
  if (!comparison) return null;

  const { incoming, current, isRecovery, hasCurrentData } = comparison;
  return (
    <Screen
      header={
        <ScreenHeader
          title={t(hasCurrentData ? 'backup.replaceTitle' : 'backup.restoreTitle')}
          leading={<CloseButton />}
        />
      }
      footer={
        <Button
          title={t(hasCurrentData ? 'backup.replace' : 'backup.restore')}
          variant={hasCurrentData ? 'danger' : 'primary'}
          isBusy={importing.isRunning}
          isDisabled={exporting.isRunning}
          onPress={importing.run}
        />
      }
    >
      <Row style={styles.comparison}>
        <SummaryCard title={t(isRecovery ? 'backup.earlier' : 'backup.file')} summary={incoming} />
        <SummaryCard title={t('backup.phone')} summary={current} />
      </Row>
      {hasCurrentData && (
        <Banner
          icon="warning-outline"
          title={t('backup.replaceWarning')}
          action={{
            title: t('backup.exportFirst'),
            isBusy: exporting.isRunning,
            onPress: exporting.run,
          }}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  comparison: { alignItems: 'stretch' },
  card: { flex: 1 },
  cardTitle: { flexGrow: 1 },
});
