import { useState } from 'react';

import { Banner } from '../../components/common/Banner';
import { useActions, useAppState } from '../../hooks/useAppStore';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useI18n } from '../../hooks/useI18n';

export function LoadErrorBanner() {
  const { t } = useI18n();
  const { loadData } = useActions();
  const loadError = useAppState((state) => state.loadError);
  const [hasRetried, setHasRetried] = useState(false);
  const retry = useAsyncAction(async () => {
    await loadData();
    setHasRetried(true);
  });

  if (loadError === null) return null;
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
