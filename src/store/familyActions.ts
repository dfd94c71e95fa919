import * as absences from '../domain/absences';
import * as children from '../domain/children';
import type { AbsenceInput, ChildInput, MissionInput, RewardInput } from '../domain/inputs';
import { masterMission } from '../domain/mastery';
import * as missions from '../domain/missions';
import { finishReview, type ReviewInput } from '../domain/review';
import * as rewards from '../domain/rewards';
import type { StoreCore } from './storeCore';

/** Each action resolves to true once its change is stored, and to false after reporting an error. */
export function createFamilyActions({ commitChange }: StoreCore) {
  return {
    addChild: (input: ChildInput) =>
      commitChange((data, context) => children.addChild(data, input, context)),
    updateChild: (childId: string, input: ChildInput) =>
      commitChange((data) => children.updateChild(data, childId, input)),
    deleteChild: (childId: string) => commitChange((data) => children.deleteChild(data, childId)),
    reorderChildren: (orderedIds: string[]) =>
      commitChange((data) => children.reorderChildren(data, orderedIds)),

    addMission: (input: MissionInput) =>
      commitChange((data, context) => missions.addMission(data, input, context)),
    updateMission: (missionId: string, input: MissionInput) =>
      commitChange((data, context) => missions.updateMission(data, missionId, input, context)),
    archiveMission: (missionId: string) =>
      commitChange((data) => missions.archiveMission(data, missionId)),
    deleteMission: (missionId: string) =>
      commitChange((data) => missions.deleteMission(data, missionId)),
    restartMission: (missionId: string) =>
      commitChange((data, context) => missions.restartMission(data, missionId, context)),
    reorderMissions: (orderedIds: string[]) =>
      commitChange((data) => missions.reorderMissions(data, orderedIds)),
    masterMission: (missionId: string) =>
      commitChange((data, context) => masterMission(data, missionId, context)),
    finishReview: (input: ReviewInput) =>
      commitChange((data, context) => finishReview(data, input, context)),

    addReward: (input: RewardInput) =>
      commitChange((data, context) => rewards.addReward(data, input, context)),
    updateReward: (rewardId: string, input: RewardInput) =>
      commitChange((data) => rewards.updateReward(data, rewardId, input)),
    deleteReward: (rewardId: string) =>
      commitChange((data) => rewards.deleteReward(data, rewardId)),
    setTargetReward: (childId: string, rewardId: string | null) =>
      commitChange((data) => rewards.setTargetReward(data, childId, rewardId)),
    redeemReward: (childId: string, rewardId: string) =>
      commitChange((data, context) => rewards.redeemReward(data, childId, rewardId, context)),
    undoRedemption: (redemptionId: string) =>
      commitChange((data) => rewards.undoRedemption(data, redemptionId)),

    addAbsence: (input: AbsenceInput) =>
      commitChange((data, context) => absences.addAbsence(data, input, context)),
    updateAbsence: (key: absences.AbsenceKey, period: absences.AbsencePeriod) =>
      commitChange((data, context) => absences.updateAbsence(data, key, period, context)),
    stopAbsenceRepeat: (key: absences.AbsenceKey) =>
      commitChange((data, context) => absences.stopAbsenceRepeat(data, key, context)),
    removeAbsence: (key: absences.AbsenceKey) =>
      commitChange((data) => absences.removeAbsence(data, key)),
  };
}
