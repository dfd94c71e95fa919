import * as fc from 'fast-check';

import { shiftDate, toLocalDate } from '../../src/domain/dates';
import { listMissions } from '../../src/domain/missions';
import { createAppStore } from '../../src/store/createAppStore';
import { createStoreServices } from '../fakes/storeServices';
import { createSiblings, EVENING } from './families';

const COMMAND_WEIGHTS = {
  review: 8,
  reviewDays: 4,
  skipDays: 1,
  addChild: 1,
  deleteChild: 1,
  addMission: 2,
  editMission: 3,
  archiveMission: 1,
  deleteMission: 1,
  restartMission: 1,
  masterMission: 2,
  addReward: 2,
  deleteReward: 1,
  setTarget: 1,
  redeem: 4,
  undo: 2,
  addAbsence: 2,
  editAbsence: 1,
  stopAbsence: 1,
  removeAbsence: 1,
};

export const commandArbitrary = fc.record({
  type: fc.oneof(
    ...Object.entries(COMMAND_WEIGHTS).map(([type, weight]) => ({
      weight,
      arbitrary: fc.constant(type),
    })),
  ),
  index: fc.nat(20),
  amount: fc.nat(20),
  flags: fc.nat(255),
  weekdays: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
  text: fc
    .string({ unit: 'binary', minLength: 1, maxLength: 20 })
    .map((text) => text.trim() || 'x'),
});

/** A real store on a phone whose clock the test moves. */
export async function createSimulation(data = createSiblings({ streak: 12 }).builder.build()) {
  const services = await createStoreServices({ data });
  const simulation = {
    services,
    time: new Date(EVENING),
    store: null,
    getData: () => simulation.store.getState().data,
    getToday: () => toLocalDate(simulation.time),
    advanceDays(dayCount) {
      simulation.time = new Date(`${shiftDate(simulation.getToday(), dayCount)}T19:00:00`);
    },
    async restart() {
      simulation.store = createAppStore(services);
      await simulation.store.actions.loadData();
    },
  };
  services.clock.getCurrentTime = () => simulation.time;
  await simulation.restart();
  return simulation;
}

/** Turns a random command into `[actionName, ...arguments]`. A missing target gives an unknown id. */
export function resolveCommand({ type, index, amount, flags, weekdays, text }, data, today) {
  const pickItem = (items) => items[index % items.length] ?? { id: 'unknown' };
  const child = pickItem(data.children);
  const missionId = pickItem(data.missions).id;
  const rewardId = pickItem(data.rewards).id;
  const absenceKey = { childId: child.id, absenceId: pickItem(child.absences ?? []).id };
  const missionInput = { title: text, icon: '🎒', weekdays, childIds: [child.id] };
  const startDate = shiftDate(today, amount - 7);
  const period = {
    startDate,
    endDate: shiftDate(startDate, flags % 8),
    repeatsEveryTwoWeeks: flags > 160,
  };
  const doneMissionIds = listMissions(data, child.id, 'active')
    .filter((_mission, position) => (flags >> position) & 1)
    .map(({ id }) => id);

  return {
    review: [
      'finishReview',
      { childId: child.id, date: shiftDate(today, -(amount % 8)), openedOn: today, doneMissionIds },
    ],
    addChild: ['addChild', { name: text, avatar: '🦊', color: '#B0353A' }],
    deleteChild: ['deleteChild', child.id],
    addMission: ['addMission', missionInput],
    editMission: ['updateMission', missionId, missionInput],
    archiveMission: ['archiveMission', missionId],
    deleteMission: ['deleteMission', missionId],
    restartMission: ['restartMission', missionId],
    masterMission: ['masterMission', missionId],
    addReward: ['addReward', { title: text, icon: '🎁', cost: amount + 1 }],
    deleteReward: ['deleteReward', rewardId],
    setTarget: ['setTargetReward', child.id, rewardId],
    redeem: ['redeemReward', child.id, rewardId],
    undo: ['undoRedemption', pickItem(data.redemptions).id],
    addAbsence: ['addAbsence', { ...period, childIds: [child.id] }],
    editAbsence: ['updateAbsence', absenceKey, period],
    stopAbsence: ['stopAbsenceRepeat', absenceKey],
    removeAbsence: ['removeAbsence', absenceKey],
  }[type];
}

export async function reviewAllAsDone(simulation) {
  const today = simulation.getToday();
  const { children, missions } = simulation.getData();
  const doneMissionIds = missions.map(({ id }) => id);
  for (const { id: childId } of children) {
    await simulation.store.actions.finishReview({
      childId,
      date: today,
      openedOn: today,
      doneMissionIds,
    });
  }
}

export async function runCommand(simulation, command) {
  if (command.type === 'skipDays') {
    simulation.advanceDays((command.amount % 4) - 1);
  } else if (command.type === 'reviewDays') {
    for (let dayIndex = 0; dayIndex <= command.amount; dayIndex += 1) {
      await reviewAllAsDone(simulation);
      if (dayIndex < command.amount) simulation.advanceDays(1);
    }
  } else {
    const [actionName, ...actionArguments] = resolveCommand(
      command,
      simulation.getData(),
      simulation.getToday(),
    );
    await simulation.store.actions[actionName](...actionArguments);
  }
}
