import { getSelectedChild } from '../domain/children';
import { findById } from '../domain/records';
import { useAppState } from './useAppStore';

export function useFamilyData() {
  return useAppState((state) => state.data);
}

export function useToday() {
  return useAppState((state) => state.today);
}

export function useIsChildView() {
  return useAppState((state) => state.preferences.isChildView);
}

export function useSelectedChild() {
  return useAppState((state) => getSelectedChild(state.data, state.preferences.selectedChildId));
}

export function useChild(childId: string | undefined) {
  return useAppState((state) => findById(state.data.children, childId));
}

export function useMission(missionId: string | undefined) {
  return useAppState((state) => findById(state.data.missions, missionId));
}

export function useReward(rewardId: string | undefined) {
  return useAppState((state) => findById(state.data.rewards, rewardId));
}
