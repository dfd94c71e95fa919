import { generateFamily } from '../../dev/samples/generatedFamily';
import { getBalance } from '../../src/domain/seeds';
import { serializeExportFile } from '../../src/persistence/exportFile';
import { createSimulation } from '../support/commands';
import { createFamily, TODAY } from '../support/families';

const YEAR_FAMILY = generateFamily({
  seed: 3,
  today: TODAY,
  childCount: 3,
  missionsPerChild: 6,
  dayCount: 365,
});

test('two redeem calls before a render spend the seeds once', async () => {
  const { builder, child } = createFamily({ streak: 5 });
  const reward = builder.addReward('Cake', 5);
  const { store, getData } = await createSimulation(builder.build());
  await Promise.all([
    store.actions.redeemReward(child.id, reward.id),
    store.actions.redeemReward(child.id, reward.id),
  ]);
  expect(getData().redemptions).toHaveLength(1);
  expect(getBalance(getData(), child.id)).toBe(0);
});

test('eligibility is checked again when the validation reaches the queue', async () => {
  const { builder, child, mission } = createFamily({ streak: 13 });
  builder.addCheck(mission, TODAY);
  const { store } = await createSimulation(builder.build());
  void store.actions.finishReview({
    childId: child.id,
    date: TODAY,
    openedOn: TODAY,
    doneMissionIds: [],
  });
  expect(await store.actions.masterMission(mission.id)).toBe(false);
});

test('18 missions for 365 days are restored although reads over 2 MB are rejected', async () => {
  expect(JSON.stringify(YEAR_FAMILY).length).toBeGreaterThan(2 * 1024 * 1024);
  expect((await createSimulation(YEAR_FAMILY)).getData()).toEqual(YEAR_FAMILY);
});

test('8,000 mastered missions are restored although reads over 2 MB are rejected', async () => {
  const { builder, child } = createFamily();
  for (let count = 0; count < 8000; count += 1)
    builder.addMission(child, 'Brush teeth twice', { status: 'mastered' });
  expect((await createSimulation(builder.build())).getData().missions).toHaveLength(8001);
});

test.each([
  ['a document', (builder) => Array.from({ length: 25_000 }, () => builder.addReward('Cake', 5))],
  ['a page', (builder, mission) => (mission.createdAt = `2026-01-01T00:00:00.${'0'.repeat(3e6)}Z`)],
])(
  'an import that needs %s too large for Android changes nothing',
  async (_description, enlargeData) => {
    const { builder, child, mission } = createFamily();
    for (let count = 0; count < 250; count += 1) builder.addMission(child, 'Read');
    enlargeData(builder, mission);
    const simulation = await createSimulation();
    const expectedData = simulation.getData();
    simulation.services.backupFiles.selectContent(
      serializeExportFile(builder.build(), `${TODAY}T12:00:00Z`, 'en'),
    );
    await simulation.store.actions.pickImportFile();
    await simulation.store.actions.confirmImport();
    await simulation.restart();
    expect(simulation.getData()).toEqual(expectedData);
  },
);

test('undoing the oldest redemption rewrites one page', async () => {
  const { store, services } = await createSimulation(YEAR_FAMILY);
  await store.actions.undoRedemption(YEAR_FAMILY.redemptions[0].id);
  expect(services.storage.listWrites().filter(({ key }) => key.includes(':page:'))).toHaveLength(1);
});

test('rescheduling the reminder on return to the foreground keeps a visible error', async () => {
  const { store } = await createSimulation(createFamily().builder.build({ reminderEnabled: true }));
  store.actions.reportError('exportFailed');
  await store.actions.handleForeground();
  expect(store.getState().actionError).toEqual({ code: 'exportFailed' });
});

test('a launch with the reminder off writes nothing', async () => {
  expect((await createSimulation(YEAR_FAMILY)).services.storage.listWrites()).toEqual([]);
});

test('data that the next launch would refuse is never written', async () => {
  const { store, services } = await createSimulation();
  await store.actions.addChild({ name: '', avatar: '🦊', color: '#B0353A' });
  const [, documentText] = await services.storage.findEntry(':document:');
  expect(JSON.parse(documentText).children).toHaveLength(2);
});

test('the smallest document is too long for the inline manifest of iOS', async () => {
  const { store, services } = await createSimulation(null);
  await store.actions.addReward({ title: 'Cake', icon: '🎂', cost: 5 });
  expect(services.storage.listWrites()[0].byteCount).toBeGreaterThan(1024);
});
