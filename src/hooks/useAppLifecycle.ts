import { useEffect } from 'react';

import { useActions, useServices } from './useAppStore';

const MILLISECONDS_PER_MINUTE = 60_000;

/** Loads the data, then keeps today's date, the language and the reminder current. */
export function useAppLifecycle(): void {
  const actions = useActions();
  const { lifecycle, clock } = useServices();

  useEffect(() => {
    void actions.loadData();
    return lifecycle.onForeground(actions.handleForeground);
  }, [actions, lifecycle]);

  // One timer aimed at midnight would miss a change of clock or time zone, so check each minute.
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function scheduleRefresh() {
      const elapsedInMinute = clock.getCurrentTime().getTime() % MILLISECONDS_PER_MINUTE;
      timer = setTimeout(() => {
        actions.refreshToday();
        scheduleRefresh();
      }, MILLISECONDS_PER_MINUTE - elapsedInMinute);
    }
    scheduleRefresh();
    return () => clearTimeout(timer);
  }, [actions, clock]);
}
