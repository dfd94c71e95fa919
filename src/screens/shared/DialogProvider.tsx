import { createContext, useContext, useMemo, useRef, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

interface DialogControls {
  /** Resolves to the value that the dialog closes with, or to null when it is dismissed. */
  openDialog<Value>(
    renderDialog: (close: (value: Value | null) => void) => ReactNode,
  ): Promise<Value | null>;
  dismissDialog(): void;
}

const DialogContext = createContext<DialogControls | null>(null);

/** Shows one dialog at a time. Opening another dismisses the first. */
export function DialogProvider({ children }: { children: ReactNode }) {
  const [dialog, setDialog] = useState<ReactNode>(null);
  const closeRef = useRef<((value: null) => void) | null>(null);

  const controls = useMemo(
    (): DialogControls => ({
      openDialog: (renderDialog) =>
        new Promise((resolve) => {
          closeRef.current?.(null);
          const close: typeof resolve = (value) => {
            closeRef.current = null;
            setDialog(null);
            resolve(value);
          };
          closeRef.current = close;
          Keyboard.dismiss();
          setDialog(renderDialog(close));
        }),
      dismissDialog: () => closeRef.current?.(null),
    }),
    [],
  );

  return (
    <DialogContext value={controls}>
      {children}
      {dialog}
    </DialogContext>
  );
}

export function useDialog(): DialogControls {
  const controls = useContext(DialogContext);
  if (!controls) throw new Error('DialogContext has no value: render inside DialogProvider');
  return controls;
}
