import { createContext, useContext, useSyncExternalStore } from 'react';

import type { Services } from '../services/types';
import type { AppStore } from '../store/createAppStore';
import type { AppState } from '../store/state';

export const AppContext = createContext<{ store: AppStore; services: Services } | null>(null);

/** False inside a tab that is out of sight. Its components then ignore the store until shown. */
export const TabVisibilityContext = createContext(true);

function useAppContext() {
  const context = useContext(AppContext);
  if (!context) throw new Error('AppContext has no value: render this component inside App');
  return context;
}

function ignoreChanges() {
  return () => {};
}

/** `selectValue` must return a primitive or a reference that the state already holds. */
export function useAppState<Value>(selectValue: (state: AppState) => Value): Value {
  const { store } = useAppContext();
  const isVisible = useContext(TabVisibilityContext);
  return useSyncExternalStore(isVisible ? store.subscribe : ignoreChanges, () =>
    selectValue(store.getState()),
  );
}

/** For event handlers that need the state after an `await`, not that of their render. */
export function useStateGetter() {
  return useAppContext().store.getState;
}

export function useActions() {
  return useAppContext().store.actions;
}

export function useServices(): Services {
  return useAppContext().services;
}
