import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { AbsenceKey } from '../domain/absences';
import type { LocalDate } from '../domain/dates';

export type TabParamList = {
  Today: undefined;
  Missions: undefined;
  Progress: undefined;
  Rewards: undefined;
  Settings: undefined;
  ChildGallery: undefined;
};

export type RootParamList = {
  Home: NavigatorScreenParams<TabParamList> | undefined;
  Review: { childId: string; date: LocalDate; openedOn: LocalDate };
  ReviewResult: { childId: string; date: LocalDate; earnedCount: number; doneCount: number };
  Bloom: { missionId: string };
  MasteredMission: { missionId: string };
  Gallery: undefined;
  Calendar: undefined;
  ChildEditor: { childId?: string };
  MissionEditor: { childId: string; missionId?: string };
  RewardEditor: { rewardId?: string };
  RedemptionResult: { childId: string; rewardId: string };
  ManageChildren: undefined;
  DaysOff: undefined;
  AbsenceEditor: { absenceKey?: AbsenceKey };
  ImportConfirmation: undefined;
  About: undefined;
};

export type ScreenProps<Name extends keyof RootParamList> = NativeStackScreenProps<
  RootParamList,
  Name
>;
