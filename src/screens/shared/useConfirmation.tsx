import {
  ConfirmDialog,
  type ConfirmOptions,
  type DialogChoice,
} from '../../components/common/ConfirmDialog';
import { useI18n } from '../../hooks/useI18n';
import { useDialog } from './DialogProvider';

export function useConfirmation() {
  const { openDialog } = useDialog();
  const { t } = useI18n();

  function requestChoice(options: ConfirmOptions): Promise<DialogChoice | null> {
    return openDialog<DialogChoice>((close) => (
      <ConfirmDialog cancelLabel={t('common.cancel')} {...options} onClose={close} />
    ));
  }

  async function requestConfirmation(options: ConfirmOptions): Promise<boolean> {
    return (await requestChoice(options)) === 'confirm';
  }

  return { requestChoice, requestConfirmation };
}
