import { useState } from 'react';

import { Banner } from '../../components/common/Banner';
import { useActions, useAppState } from '../../hooks/useAppStore';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useI18n } from '../../hooks/useI18n';
import { useAppNavigation } from '../shared/useAppNavigation';

/** A write after a failed launch starts new data, and the family must still find the earlier one. */
function EarlierDataBanner() {
  const { t } = useI18n();
  const navigation = useAppNavigation();
  const isShown = useAppState((state) => state.hasEarlierData && !state.preferences.isChildView);
  if (!isShown) return null;
  return (
    <Banner
      icon="medkit-outline"
      title={t('backup.recover')}
      message={t('backup.recoverHint')}
      action={{
        title: t('loadError.openSettings'),
        onPress: () => navigation.popTo('Home', { screen: 'Settings' }),
      }}
    />
  );
}

export function LoadErrorBanner() {
  const { t } = useI18n();
  const { loadData } = useActions();
  const loadError = useAppState((state) => state.loadError);
  const [hasRetried, setHasRetried] = useState(false);
  const retry = useAsyncAction(async () => {
    await loadData();
    setHasRetried(true);
  });

  if (loadError === null) return <EarlierDataBanner />;
  const generalMessage = t(hasRetried ? 'loadError.stillFailing' : 'loadError.message');
  return (
    <Banner
      icon="alert-circle"
      title={t('loadError.title')}
      message={loadError === 'newerVersion' ? t('loadError.newerVersion') : generalMessage}
      action={{ title: t('common.tryAgain'), onPress: retry.run, isBusy: retry.isRunning }}
    />
  );
}
