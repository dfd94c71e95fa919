import { StyleSheet } from 'react-native';

import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { Row } from '../../components/common/Layout';
import { ListScreen } from '../../components/common/ListScreen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { Section } from '../../components/common/Section';
import { shiftDate } from '../../domain/dates';
import { getTodayOverview } from '../../domain/overview';
import { useFamilyData, useSelectedChild, useToday } from '../../hooks/selectors';
import { useActions } from '../../hooks/useAppStore';
import { useI18n } from '../../hooks/useI18n';
import { capitalizeText } from '../../i18n/formatters';
import { radius } from '../../theme/spacing';
import { ChildSwitcher } from '../shared/ChildSwitcher';
import { GoalCard } from '../shared/GoalCard';
import { HeaderButton } from '../shared/HeaderButtons';
import { NoChildScreen } from '../shared/NoChildScreen';
import { useAppNavigation } from '../shared/useAppNavigation';
import { useOpenReview } from '../shared/useOpenReview';
import { NothingDueState } from './NothingDueState';
import { DueMissionRow, NotTodayGroup } from './TodayMissionRows';
import { TodaySummary } from './TodaySummary';

function AddChildButton() {
  const { t } = useI18n();
  const navigation = useAppNavigation();
  return (
    <Button
      title={t('child.add')}
      icon="person-add-outline"
      isIconOnly
      variant="sky"
      style={styles.addChild}
      onPress={() => navigation.navigate('ChildEditor', {})}
    />
  );
}

function Shortcuts({ childId, isDayOff }: { childId: string; isDayOff: boolean }) {
  const { t } = useI18n();
  const navigation = useAppNavigation();
  const buttonProps = { variant: 'secondary', size: 'small', style: styles.shortcut } as const;
  return (
    <Row gap="sm" isWrapping>
      <Button
        {...buttonProps}
        title={t('mission.add')}
        icon="add"
        onPress={() => navigation.navigate('MissionEditor', { childId })}
      />
      <Button
        {...buttonProps}
        title={t(isDayOff ? 'daysOff.title' : 'today.takeDayOff')}
        icon="airplane-outline"
        onPress={() =>
          isDayOff ? navigation.navigate('DaysOff') : navigation.navigate('AbsenceEditor', {})
        }
      />
    </Row>
  );
}

export function TodayScreen() {
  const { t, formatDate } = useI18n();
  const { enterChildView } = useActions();
  const openReview = useOpenReview();
  const data = useFamilyData();
  const today = useToday();
  const child = useSelectedChild();
  if (!child) return <NoChildScreen title={t('common.today')} />;

  const overview = getTodayOverview(data, child, today);
  const { dueMissions, hasMissions, targetReward } = overview;
  const hasDueMissions = dueMissions.length > 0;

  return (
    <ListScreen
      header={
        <ScreenHeader
          title={t('common.today')}
          subtitle={capitalizeText(formatDate(today, 'weekdayDate'))}
          trailing={
            <HeaderButton
              title={t('childView.enter')}
              icon="happy-outline"
              hasVisibleTitle
              onPress={enterChildView}
            />
          }
        >
          <ChildSwitcher trailing={<AddChildButton />} />
          <TodaySummary overview={overview} />
        </ScreenHeader>
      }
      before={
        overview.needsYesterdayReview && (
          <Banner
            icon="time-outline"
            title={t('today.yesterdayTitle')}
            action={{
              title: t('today.yesterdayAction'),
              onPress: () => openReview(child.id, shiftDate(today, -1)),
            }}
          />
        )
      }
      items={dueMissions}
      getKey={({ mission }) => mission.id}
      renderItem={(item) => (
        <DueMissionRow overview={item} onPress={() => openReview(child.id, today)} />
      )}
      after={
        <>
          {!hasDueMissions && <NothingDueState child={child} overview={overview} />}
          {targetReward && (
            <Section label={t('goal.label')}>
              <GoalCard reward={targetReward} balance={overview.balance} />
            </Section>
          )}
          <NotTodayGroup overviews={overview.otherMissions} />
          {hasMissions && <Shortcuts childId={child.id} isDayOff={overview.isDayOff} />}
        </>
      }
      footer={
        hasMissions && (
          <Button
            title={t(hasDueMissions ? 'today.startReview' : 'today.earlierReview')}
            icon="moon"
            variant={hasDueMissions ? 'accent' : 'secondary'}
            onPress={() => openReview(child.id, hasDueMissions ? undefined : shiftDate(today, -1))}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  addChild: { borderRadius: radius.round },
  shortcut: { flexGrow: 1, maxWidth: '100%' },
});
