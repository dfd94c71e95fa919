import { StyleSheet } from 'react-native';

import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { ItemSummary } from '../../components/common/ItemSummary';
import { Row } from '../../components/common/Layout';
import { Avatar } from '../../components/common/Tile';
import { getEditablePeriod, isAbsenceEditable, isOpenRepeat } from '../../domain/absences';
import type { Absence, Child } from '../../domain/schemas';
import { useToday } from '../../hooks/selectors';
import { useActions } from '../../hooks/useAppStore';
import { useI18n } from '../../hooks/useI18n';
import { useAppNavigation } from '../shared/useAppNavigation';
import { useConfirmation } from '../shared/useConfirmation';

export function AbsenceCard({ child, absence }: { child: Child; absence: Absence }) {
  const { t, formatDateRange, formatRecentDate } = useI18n();
  const actions = useActions();
  const { requestConfirmation } = useConfirmation();
  const navigation = useAppNavigation();
  const today = useToday();
  const absenceKey = { childId: child.id, absenceId: absence.id };
  const { startDate, endDate } = isOpenRepeat(absence)
    ? getEditablePeriod(absence, today)
    : absence;
  const rangeText = formatDateRange(startDate, endDate, today);
  const repeatText =
    absence.repeatEndDate === null
      ? t('daysOff.everyOtherWeek')
      : t('daysOff.repeatsUntil', { date: formatRecentDate(absence.repeatEndDate, today) });

  async function confirmStop() {
    const isConfirmed = await requestConfirmation({
      title: t('daysOff.stopTitle'),
      message: t('daysOff.stopMessage'),
      confirmLabel: t('daysOff.stop'),
    });
    if (isConfirmed) await actions.stopAbsenceRepeat(absenceKey);
  }

  async function confirmRemoval() {
    const isConfirmed = await requestConfirmation({
      title: t('daysOff.removeTitle'),
      message: t('daysOff.removeMessage'),
      confirmLabel: t('daysOff.remove'),
      isDestructive: true,
    });
    if (isConfirmed) await actions.removeAbsence(absenceKey);
  }

  const buttonProps = {
    variant: 'secondary',
    size: 'small',
    style: styles.button,
    accessibilityHint: `${child.name}, ${rangeText}`,
  } as const;
  return (
    <Card>
      <ItemSummary
        leading={<Avatar child={child} size={48} />}
        title={rangeText}
        caption={absence.repeatsEveryTwoWeeks ? `${child.name} · ${repeatText}` : child.name}
      />
      <Row gap="sm" isWrapping>
        {isAbsenceEditable(absence, today) && (
          <Button
            {...buttonProps}
            title={t('daysOff.edit')}
            onPress={() => navigation.navigate('AbsenceEditor', { absenceKey })}
          />
        )}
        {isOpenRepeat(absence) && absence.startDate <= today && (
          <Button {...buttonProps} title={t('daysOff.stop')} onPress={confirmStop} />
        )}
        <Button
          {...buttonProps}
          title={t('daysOff.remove')}
          variant="danger"
          onPress={confirmRemoval}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
