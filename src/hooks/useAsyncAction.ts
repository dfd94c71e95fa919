import { useRef, useState } from 'react';

/** Ignores calls while one is running. The ref catches a second tap that precedes the next render. */
export function useAsyncAction<Arguments extends unknown[]>(
  runAction: (...actionArguments: Arguments) => Promise<unknown>,
) {
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  async function run(...actionArguments: Arguments): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await runAction(...actionArguments);
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { run, isRunning };
}

/** For work that blocks the JavaScript thread: waits a frame, so that the busy state is drawn first. */
export function useBlockingAction(runAction: () => Promise<unknown>) {
  return useAsyncAction(async () => {
    await new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
    await runAction();
  });
}
