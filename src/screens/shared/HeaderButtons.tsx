import { Button } from '../../components/common/Button';
import type { IconName } from '../../components/common/Icon';
import { useI18n } from '../../hooks/useI18n';
import { useScreenSize } from '../../theme/useTheme';
import { useAppNavigation } from './useAppNavigation';

interface Props {
  title: string;
  icon: IconName;
  /** Shows `title` beside the icon where the screen is wide enough. */
  hasVisibleTitle?: boolean;
  onPress: () => void;
}

export function HeaderButton({ hasVisibleTitle, ...buttonProps }: Props) {
  const { isNarrow } = useScreenSize();
  return (
    <Button variant="sky" size="small" isIconOnly={!hasVisibleTitle || isNarrow} {...buttonProps} />
  );
}

export function CloseButton() {
  const { t } = useI18n();
  const navigation = useAppNavigation();
  return <HeaderButton title={t('common.close')} icon="close" onPress={navigation.goBack} />;
}

export function BackButton() {
  const { t } = useI18n();
  const navigation = useAppNavigation();
  return <HeaderButton title={t('common.back')} icon="chevron-back" onPress={navigation.goBack} />;
}

/** Ends a celebration. It is the main button unless `isSecondary`. */
export function DoneButton({ isSecondary }: { isSecondary?: boolean }) {
  const { t } = useI18n();
  const navigation = useAppNavigation();
  return (
    <Button
      title={t('common.done')}
      variant={isSecondary ? 'skyGhost' : 'accent'}
      size={isSecondary ? 'small' : 'large'}
      onPress={navigation.goBack}
    />
  );
}
