import { useState } from 'react';

/** Holds a value during its write, so that a control does not jump back while the write is queued. */
export function usePendingValue<Value extends object>() {
  const [pendingValue, setPendingValue] = useState<Value | null>(null);

  async function holdDuringWrite(value: Value, writeChange: () => Promise<unknown>): Promise<void> {
    setPendingValue(value);
    await writeChange();
    // A later change can be pending by now, and it stays.
    setPendingValue((latestValue) => (latestValue === value ? null : latestValue));
  }

  return [pendingValue, holdDuringWrite] as const;
}
