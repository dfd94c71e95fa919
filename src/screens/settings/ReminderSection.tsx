import { Switch } from 'react-native';

import { Banner } from '../../components/common/Banner';
import { Section } from '../../components/common/Section';
import { RowGroup, SettingsRow } from '../../components/common/SettingsRow';
import { useActions, useAppState, useServices } from '../../hooks/useAppStore';
import { useI18n } from '../../hooks/useI18n';
import { usePendingValue } from '../../hooks/usePendingValue';
import { useTheme } from '../../theme/useTheme';
import { useSystemSettings } from './useSystemSettings';

export function ReminderSection() {
  const { t, formatTime } = useI18n();
  const { colors } = useTheme();
  const { TimePicker } = useServices();
  const { updateReminder } = useActions();
  const { openAppSettings, openExactAlarmSettings } = useSystemSettings();
  const settings = useAppState((state) => state.data.settings);
  const isBlocked = useAppState((state) => state.isReminderBlocked);
  const uses24HourClock = useAppState((state) => state.locale.uses24HourClock);
  const [draft, holdDuringWrite] = usePendingValue<Parameters<typeof updateReminder>[0]>();
  const isEnabled = draft?.reminderEnabled ?? (settings.reminderEnabled && !isBlocked);
  const time = draft?.reminderTime ?? settings.reminderTime;

  function changeReminder(fields: NonNullable<typeof draft>) {
    return holdDuringWrite({ ...draft, ...fields }, () => updateReminder(fields));
  }

  return (
    <Section label={t('reminder.section')}>
      {isBlocked && (
        <Banner
          icon="notifications-off-outline"
          title={t('reminder.blockedTitle')}
          message={t('reminder.blockedMessage')}
          action={{ title: t('reminder.openSettings'), onPress: openAppSettings }}
        />
      )}
      <RowGroup>
        <SettingsRow
          icon="notifications"
          title={t('reminder.toggle')}
          control={
            <Switch
              accessibilityLabel={t('reminder.toggle')}
              value={isEnabled}
              trackColor={{ false: colors.outline, true: colors.successFill }}
              thumbColor={colors.onSuccess}
              onValueChange={(reminderEnabled) => changeReminder({ reminderEnabled })}
            />
          }
        />
        <SettingsRow
          icon="time"
          title={t('reminder.time')}
          control={
            <TimePicker
              label={t('reminder.time')}
              time={time}
              formattedTime={formatTime(time)}
              uses24HourClock={uses24HourClock}
              onChange={(reminderTime) => changeReminder({ reminderTime })}
            />
          }
        />
        {isEnabled && openExactAlarmSettings && (
          <SettingsRow
            icon="alarm"
            title={t('reminder.exactAlarm')}
            caption={t('reminder.exactAlarmHint')}
            onPress={openExactAlarmSettings}
          />
        )}
      </RowGroup>
    </Section>
  );
}
