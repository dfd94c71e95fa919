import type { FallbackProps } from 'react-error-boundary';

import { Plant } from '../../components/artwork/Plant';
import { Button } from '../../components/common/Button';
import { CelebrationScreen } from '../../components/common/CelebrationScreen';
import { useI18n } from '../../hooks/useI18n';

export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useI18n();
  return (
    <CelebrationScreen
      renderIllustration={(size) => <Plant stage="sprout" size={size} isCropped />}
      title={t('crash.title')}
      messages={[t('crash.message')]}
      footer={<Button title={t('common.tryAgain')} variant="accent" onPress={resetErrorBoundary} />}
    />
  );
}
