import { StyleSheet } from 'react-native';

import { Badge } from '../../components/common/Badge';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { ItemSummary } from '../../components/common/ItemSummary';
import { Row } from '../../components/common/Layout';
import { Section } from '../../components/common/Section';
import { EmojiTile } from '../../components/common/Tile';
import { hasActiveCopy, listMissions } from '../../domain/missions';
import { useFamilyData } from '../../hooks/selectors';
import { useActions } from '../../hooks/useAppStore';
import { useI18n } from '../../hooks/useI18n';
import { useMissionDeletion } from './useMissionDeletion';

export function ArchivedMissions({ childId }: { childId: string }) {
  const { t, formatSchedule } = useI18n();
  const { restartMission } = useActions();
  const deleteMission = useMissionDeletion();
  const data = useFamilyData();
  const missions = listMissions(data, childId, 'archived');
  if (missions.length === 0) return null;

  return (
    <Section label={t('mission.archived')}>
      {missions.map((mission) => (
        <Card key={mission.id}>
          <ItemSummary
            leading={<EmojiTile emoji={mission.icon} tint="background" />}
            title={mission.title}
            caption={formatSchedule(mission.weekdays)}
            trailing={
              <Button
                title={t('mission.deleteLabel', { title: mission.title })}
                icon="trash-outline"
                isIconOnly
                variant="ghost"
                onPress={() => deleteMission(mission)}
              />
            }
          />
          {hasActiveCopy(data, mission) ? (
            <Row style={styles.status}>
              <Badge text={t('mission.inProgress')} tone="success" />
            </Row>
          ) : (
            <Button
              title={t('mission.startAgain')}
              label={t('mission.startAgainLabel', { title: mission.title })}
              icon="refresh"
              variant="secondary"
              size="small"
              onPress={() => restartMission(mission.id)}
            />
          )}
        </Card>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({ status: { justifyContent: 'center' } });
