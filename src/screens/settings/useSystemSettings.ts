import { useActions, useServices } from '../../hooks/useAppStore';

/** The system's settings pages. A phone that lacks one shows an error instead. */
export function useSystemSettings() {
  const { systemSettings } = useServices();
  const { reportError } = useActions();
  const withErrorReport = (openPage: () => Promise<void>) => () =>
    openPage().catch(() => reportError('settingsUnavailable'));
  return {
    openAppSettings: withErrorReport(systemSettings.openAppSettings),
    openLanguageSettings: withErrorReport(systemSettings.openLanguageSettings),
    openExactAlarmSettings:
      systemSettings.openExactAlarmSettings &&
      withErrorReport(systemSettings.openExactAlarmSettings),
  };
}
