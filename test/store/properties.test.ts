import * as fc from 'fast-check';

import { listDatesEndingOn, shiftDate } from '../../src/domain/dates';
import { getDayState } from '../../src/domain/schedule';
import { readStoredData } from '../fakes/storeServices';
import { commandArbitrary, createSimulation, runCommand } from '../support/commands';
import {
  expectConsistentTotals,
  expectReferenceMastery,
  expectUniqueChecks,
} from '../support/invariants';

function assertForRandomCommands(seed, checkCommands) {
  const commandsArbitrary = fc.array(commandArbitrary, { minLength: 10, maxLength: 40 });
  const property = fc.asyncProperty(commandsArbitrary, async (commands) => {
    await checkCommands(await createSimulation(), commands);
  });
  return fc.assert(property, { seed, numRuns: 50 });
}

function assertAfterEachCommand(seed, checkData) {
  return assertForRandomCommands(seed, async (simulation, commands) => {
    for (const command of commands) {
      await runCommand(simulation, command);
      checkData(simulation.getData(), simulation.getToday());
    }
  });
}

async function runCommands(simulation, commands) {
  for (const command of commands) await runCommand(simulation, command);
}

async function exportText({ store, services }) {
  await store.actions.exportData();
  return services.backupFiles.sharedFiles.at(-1).text;
}

test('a balance is the sum of its deltas and is never negative', () =>
  assertAfterEachCommand(1, expectConsistentTotals));

test('there is one record per mission and date', () =>
  assertAfterEachCommand(2, expectUniqueChecks));

test('streak and eligibility agree with a day-by-day reference', () =>
  assertAfterEachCommand(3, expectReferenceMastery));

test('a mission edit never changes the state of an earlier date', () =>
  assertForRandomCommands(4, async (simulation, commands) => {
    const listPastStates = () => {
      const data = simulation.getData();
      const dates = listDatesEndingOn(shiftDate(simulation.getToday(), -1), 40);
      return data.missions.map((mission) => dates.map((date) => getDayState(data, mission, date)));
    };
    for (const command of commands) {
      await runCommand(simulation, command);
      const expectedStates = listPastStates();
      await runCommand(simulation, { ...command, type: 'editMission' });
      expect(listPastStates()).toEqual(expectedStates);
    }
  }));

test('storage holds exactly the data in memory', () =>
  assertForRandomCommands(5, async (simulation, commands) => {
    await runCommands(simulation, commands);
    expect(await readStoredData(simulation.services)).toEqual(simulation.getData());
  }));

test('export then import restores any reachable state identically', () =>
  assertForRandomCommands(6, async (source, commands) => {
    await runCommands(source, commands);
    const text = await exportText(source);
    const target = await createSimulation();
    target.services.backupFiles.selectContent(text);
    await target.store.actions.pickImportFile();
    await target.store.actions.confirmImport();
    await target.restart();
    target.time = source.time;
    expect(JSON.parse(await exportText(target))).toStrictEqual(JSON.parse(text));
  }));
