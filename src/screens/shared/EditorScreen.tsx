import type { ReactNode } from 'react';

import { Button } from '../../components/common/Button';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { useI18n } from '../../hooks/useI18n';
import { CloseButton } from './HeaderButtons';

interface Props {
  title: string;
  subtitle?: string;
  headerContent?: ReactNode;
  form: {
    onSave: () => void;
    isSaving: boolean;
    closeAfterWrite: (writeChange: () => Promise<boolean>) => void;
  };
  /** `deleteItem` asks for confirmation, and resolves to true once the item is gone. */
  deletion?: { title: string; deleteItem: () => Promise<boolean> };
  children: ReactNode;
}

export function EditorScreen({ title, subtitle, headerContent, form, deletion, children }: Props) {
  const { t } = useI18n();
  return (
    <Screen
      hasTextInput
      header={
        <ScreenHeader title={title} subtitle={subtitle} leading={<CloseButton />}>
          {headerContent}
        </ScreenHeader>
      }
      footer={<Button title={t('common.save')} onPress={form.onSave} isBusy={form.isSaving} />}
    >
      {children}
      {deletion && (
        <Button
          title={deletion.title}
          icon="trash-outline"
          variant="danger"
          size="small"
          onPress={() => form.closeAfterWrite(deletion.deleteItem)}
        />
      )}
    </Screen>
  );
}
