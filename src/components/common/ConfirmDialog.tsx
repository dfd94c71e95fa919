import { Button } from './Button';
import { Dialog, type DialogProps } from './Dialog';

export type DialogChoice = 'confirm' | 'alternative';

export interface ConfirmOptions extends Pick<DialogProps, 'title' | 'message' | 'illustration'> {
  confirmLabel: string;
  alternativeLabel?: string;
  /** Null leaves the confirm button alone, for a notice. */
  cancelLabel?: string | null;
  isDestructive?: boolean;
}

interface Props extends ConfirmOptions {
  onClose: (choice: DialogChoice | null) => void;
}

export function ConfirmDialog({
  confirmLabel,
  alternativeLabel,
  cancelLabel,
  isDestructive,
  onClose,
  ...dialogProps
}: Props) {
  return (
    <Dialog onDismiss={() => onClose(null)} {...dialogProps}>
      {alternativeLabel && (
        <Button title={alternativeLabel} size="small" onPress={() => onClose('alternative')} />
      )}
      <Button
        title={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        size="small"
        onPress={() => onClose('confirm')}
      />
      {cancelLabel && (
        <Button title={cancelLabel} variant="ghost" size="small" onPress={() => onClose(null)} />
      )}
    </Dialog>
  );
}
