import * as fc from 'fast-check';

import { generateFamily } from '../../dev/samples/generatedFamily';
import { createRandom } from '../../dev/samples/random';
import { serializeExportFile } from '../../src/persistence/exportFile';
import { readStoredData } from '../fakes/storeServices';
import {
  commandArbitrary,
  createSimulation,
  resolveCommand,
  reviewAllAsDone,
  runCommand,
} from '../support/commands';
import { createData, createSiblings, TODAY, YESTERDAY } from '../support/families';
import {
  expectConsistentTotals,
  expectNoUnreferencedPage,
  expectReferenceMastery,
  expectUniqueChecks,
} from '../support/invariants';

const IMPORT_TEXT = serializeExportFile(createData({ streak: 600 }), `${TODAY}T12:00:00Z`, 'en');

/** Generated ids differ between runs, so each becomes the index of its first occurrence. */
function normalizeIds(data) {
  const indexById = new Map();
  return JSON.stringify(data).replace(/[0-9a-f-]{36}/g, (id) => {
    if (!indexById.has(id)) indexById.set(id, indexById.size);
    return indexById.get(id);
  });
}

async function importBackup({ store, services }) {
  services.backupFiles.selectContent(IMPORT_TEXT);
  await store.actions.pickImportFile();
  return store.actions.confirmImport();
}

function reviewFirstChild({ store, getData }, date, isDone) {
  const { children, missions } = getData();
  const doneMissionIds = isDone ? [missions[0].id] : [];
  return store.actions.finishReview({
    childId: children[0].id,
    date,
    openedOn: TODAY,
    doneMissionIds,
  });
}

const SCENARIOS = [
  [
    'a review',
    createData({ streak: 260 }),
    (simulation) => reviewFirstChild(simulation, TODAY, true),
  ],
  [
    'a page rollover',
    createData({ streak: 499 }),
    (simulation) => reviewFirstChild(simulation, TODAY, true),
  ],
  [
    'a correction inside a page',
    createData({ streak: 500 }),
    (simulation) => reviewFirstChild(simulation, YESTERDAY, false),
  ],
  [
    'a child deletion',
    createSiblings({ streak: 520 }).builder.build(),
    ({ store, getData }) => store.actions.deleteChild(getData().children[0].id),
  ],
  ['an import', createData({ streak: 300 }), importBackup],
  ['an import on a new phone', null, importBackup],
];

describe.each(SCENARIOS)('%s', (_name, data, runAction) => {
  /** Runs the action once per storage call, with `fault` injected at that call. */
  async function injectAtEachCall(fault, checkOutcome) {
    const reference = await createSimulation(data);
    const oldState = normalizeIds(reference.getData());
    reference.services.storage.calls = [];
    await runAction(reference);
    const newState = normalizeIds(reference.getData());
    const callCount = reference.services.storage.calls.length;
    expect(newState).not.toBe(oldState);

    for (let faultIndex = 0; faultIndex < callCount; faultIndex += 1) {
      const simulation = await createSimulation(data);
      const { storage } = simulation.services;
      storage.calls = [];
      storage.getFault = ({ index }) => (index === faultIndex ? fault : undefined);
      const isSaved = await runAction(simulation);
      const memoryState = normalizeIds(simulation.getData());
      storage.clearFaults();
      await simulation.restart();
      expect(simulation.store.getState().loadError).toBeNull();
      await checkOutcome({ expectedState: isSaved ? newState : oldState, memoryState, simulation });
    }
  }

  test.each(['reject', 'rejectAfterEffect', 'halt'])(
    'is all or nothing with %s at each storage call',
    (fault) =>
      injectAtEachCall(fault, ({ expectedState, memoryState, simulation }) => {
        expect(memoryState).toBe(expectedState);
        expect(normalizeIds(simulation.getData())).toBe(expectedState);
      }),
  );

  test.each(['reject', 'halt'])('leaves no unreferenced page after %s and a restart', (fault) =>
    injectAtEachCall(fault, ({ simulation }) =>
      expectNoUnreferencedPage(simulation.services.storage),
    ),
  );
});

test('a document write that takes effect while every write rejects keeps its pages', async () => {
  const simulation = await createSimulation(createData({ streak: 499 }));
  const faults = ['rejectAfterEffect', 'reject'];
  simulation.services.storage.getFault = ({ method, key }) =>
    method === 'setItem' && key.includes(':document:') ? faults.shift() : undefined;
  await reviewFirstChild(simulation, TODAY, true);
  expect((await readStoredData(simulation.services)).checks).toHaveLength(500);
});

test('overlapping actions with slow and failing writes equal a serial run of the saved ones', () => {
  const { builder, child } = createSiblings({ streak: 249 });
  builder.addRedemption(child, builder.addReward('Zoo', 120), YESTERDAY);
  const data = builder.build();
  const callsArbitrary = fc
    .array(commandArbitrary, { minLength: 5, maxLength: 25 })
    .map((commands) =>
      commands.map((command) => resolveCommand(command, data, TODAY)).filter(Boolean),
    );

  const property = fc.asyncProperty(callsArbitrary, fc.nat(), async (calls, seed) => {
    const random = createRandom(seed);
    const concurrent = await createSimulation(data);
    const { storage } = concurrent.services;
    storage.getFault = () => (random.getFraction() < 0.25 ? 'reject' : undefined);
    storage.beforeCall = () =>
      new Promise((resolve) => setTimeout(resolve, random.getFraction() * 3));
    const outcomes = await Promise.all(
      calls.map(([name, ...values]) => concurrent.store.actions[name](...values)),
    );
    storage.clearFaults();
    expect(await readStoredData(concurrent.services)).toEqual(concurrent.getData());

    const serial = await createSimulation(data);
    for (const [name, ...values] of calls.filter((_call, index) => outcomes[index])) {
      await serial.store.actions[name](...values);
    }
    expect(normalizeIds(concurrent.getData())).toBe(normalizeIds(serial.getData()));
  });
  return fc.assert(property, { seed: 7, numRuns: 40 });
});

test('a year with restarts, clock changes and travel keeps every invariant', async () => {
  const timeZones = ['Europe/Paris', 'America/Santiago', 'Pacific/Auckland', 'Pacific/Honolulu'];
  const commands = fc.sample(
    commandArbitrary.filter(({ type }) => !/reviewDays|deleteChild/.test(type)),
    { seed: 8, numRuns: 365 },
  );
  const simulation = await createSimulation(
    generateFamily({ seed: 8, today: TODAY, childCount: 3, missionsPerChild: 6, dayCount: 7 }),
  );

  for (const [dayIndex, command] of commands.entries()) {
    if (dayIndex % 30 === 0) setTimeZone(timeZones[(dayIndex / 30) % timeZones.length]);
    await reviewAllAsDone(simulation);
    await runCommand(simulation, command);
    if (dayIndex % 14 === 0) {
      const data = simulation.getData();
      expectConsistentTotals(data);
      expectUniqueChecks(data);
      expectReferenceMastery(data, simulation.getToday());
      await simulation.restart();
      expect(simulation.getData()).toEqual(data);
    }
    simulation.advanceDays(1);
  }
  expect(simulation.getData().checks.length).toBeGreaterThan(500);
  await expectNoUnreferencedPage(simulation.services.storage);
});
