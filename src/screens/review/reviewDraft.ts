import { createStore } from 'zustand/vanilla';

import type { Mission } from '../../domain/schemas';

export interface ReviewItem {
  mission: Mission;
  isSavedAsDone: boolean;
}

/** The toggles that the user has touched, by mission id. */
type Toggles = Record<string, boolean>;

/** A store instead of screen state, so that a toggle re-renders its own card and not the list. */
export function createReviewDraft() {
  return createStore<Toggles>(() => ({}));
}

export type ReviewDraft = ReturnType<typeof createReviewDraft>;

export function isDoneInDraft(toggles: Toggles, item: ReviewItem): boolean {
  return toggles[item.mission.id] ?? item.isSavedAsDone;
}

export function hasUnsavedToggles(toggles: Toggles, items: ReviewItem[]): boolean {
  return items.some((item) => isDoneInDraft(toggles, item) !== item.isSavedAsDone);
}
