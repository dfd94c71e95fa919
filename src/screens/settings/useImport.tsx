import { EmojiTile } from '../../components/common/Tile';
import { useActions } from '../../hooks/useAppStore';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useI18n } from '../../hooks/useI18n';
import { useAppNavigation } from '../shared/useAppNavigation';
import { useConfirmation } from '../shared/useConfirmation';

/** Picks and reads a file, then opens the confirmation or says why the file was refused. */
export function useImport() {
  const { t } = useI18n();
  const { pickImportFile } = useActions();
  const { requestConfirmation } = useConfirmation();
  const navigation = useAppNavigation();

  return useAsyncAction(async () => {
    const outcome = await pickImportFile();
    if (outcome === 'ready') {
      navigation.navigate('ImportConfirmation');
    } else if (outcome !== 'cancelled') {
      void requestConfirmation({
        illustration: <EmojiTile emoji="📄" size={64} />,
        title: t('backup.unreadable'),
        message: t(`readError.${outcome}`),
        confirmLabel: t('common.ok'),
        cancelLabel: null,
      });
    }
  });
}
