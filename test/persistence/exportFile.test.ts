import * as fc from 'fast-check';

import { findIntegrityError } from '../../src/domain/integrity';
import { readExportFile } from '../../src/persistence/exportFile';
import { createFile } from '../fakes/FakeBackupFiles';
import { createSimulation } from '../support/commands';
import { readFixture } from '../support/families';

const TEXT = readFixture('spec-fields-only.json');
const readContent = (content) => readExportFile(createFile(content));

function editFile(applyEdit) {
  const file = JSON.parse(TEXT);
  applyEdit(file);
  return JSON.stringify(file);
}

function reverseKeys(_key, value) {
  return value?.constructor === Object
    ? Object.fromEntries(Object.entries(value).reverse())
    : value;
}

test.each([
  ['a byte order mark', `\uFEFF${TEXT}`],
  ['CRLF line ends', TEXT.replaceAll('\n', '\r\n')],
  ['tab indentation', JSON.stringify(JSON.parse(TEXT), null, '\t')],
  ['no indentation', JSON.stringify(JSON.parse(TEXT))],
  ['another key order', JSON.stringify(JSON.parse(TEXT), reverseKeys)],
])('a file with %s reads like the clean one', async (_description, content) => {
  const { app, schemaVersion, exportedAt, ...expectedData } = JSON.parse(TEXT);
  expect(await readContent(content)).toEqual({ ok: true, value: expectedData });
});

test.each([
  ['emptyFile', 'whitespace only', ' \n'],
  ['notJson', 'plain text', 'Milk, eggs'],
  ['notJson', 'a cut-off end', TEXT.slice(0, 5000)],
  ['notUtf8', 'UTF-16', Buffer.from(`\uFEFF${TEXT}`, 'utf16le')],
  ['notUtf8', 'Latin-1', Buffer.from(TEXT, 'latin1')],
  ['wrongApp', 'a JSON array', '[]'],
  ['wrongApp', 'another app', editFile((file) => (file.app = 'other'))],
  [
    'newerVersion',
    'a newer version of another shape',
    '{"app":"routine-missions","schemaVersion":2}',
  ],
  ['invalidRecord', 'no checks array', editFile((file) => delete file.checks)],
  ['invalidRecord', 'a cost of 0', editFile((file) => (file.rewards[0].cost = 0))],
  ['invalidRecord', 'a mission entry worth 50', editFile((file) => (file.seeds[0].delta = 50))],
  [
    'invalidRecord',
    'a reminder at 25:00',
    editFile((file) => (file.settings.reminderTime = '25:00')),
  ],
  ['invalidDate', '30 February', editFile((file) => (file.checks[0].date = '2027-02-30'))],
  [
    'invalidDate',
    'year 1',
    editFile((file) => (file.missions[0].createdAt = '0001-01-01T00:00:00Z')),
  ],
  ['duplicateId', 'a repeated child', editFile((file) => file.children.push(file.children[0]))],
  [
    'duplicateCheck',
    'two records for one date',
    editFile((file) => file.checks.push({ ...file.checks[0], id: 'new' })),
  ],
  ['missingReference', 'a missing child', editFile((file) => file.children.pop())],
  ['missingReference', 'a missing mission', editFile((file) => file.missions.pop())],
  ['missingReference', 'a missing reward', editFile((file) => file.rewards.pop())],
  [
    'negativeBalance',
    'overspending',
    editFile((file) => (file.seeds.find(({ delta }) => delta === -5).delta = -500)),
  ],
])('%s is the cause for %s', async (expectedCode, _description, content) => {
  expect((await readContent(content)).error.code).toBe(expectedCode);
});

test('a file over 100 MB is refused before it is read', async () => {
  const readBytes = jest.fn();
  const result = await readExportFile({ sizeInBytes: 100 * 1024 * 1024 + 1, readBytes });
  expect(result.error.code).toBe('tooLarge');
  expect(readBytes).not.toHaveBeenCalled();
});

test('an unknown avatar and colour are kept', async () => {
  const result = await readContent(
    editFile((file) => Object.assign(file.children[0], { avatar: 'fox', color: 'mauve' })),
  );
  expect(result.value.children[0]).toMatchObject({ avatar: 'fox', color: 'mauve' });
});

test('a mutated file is refused or valid, and picking it never changes the data', async () => {
  const splicedText = fc
    .tuple(fc.nat(TEXT.length), fc.nat(40), fc.string())
    .map(
      ([index, length, insertion]) => TEXT.slice(0, index) + insertion + TEXT.slice(index + length),
    );
  const replacedValue = fc
    .tuple(
      fc.constantFrom('children', 'missions', 'checks', 'seeds', 'rewards', 'redemptions'),
      fc.nat(),
      fc.jsonValue(),
    )
    .map(([name, index, value]) =>
      editFile((file) => {
        const record = file[name][index % file[name].length];
        const keys = Object.keys(record);
        record[keys[index % keys.length]] = value;
      }),
    );
  const { store, services, getData } = await createSimulation();
  const expectedData = getData();

  const property = fc.asyncProperty(fc.oneof(splicedText, replacedValue), async (content) => {
    services.backupFiles.selectContent(content);
    const outcome = await store.actions.pickImportFile();
    // `readFailed` is what an unexpected exception inside the reader becomes.
    expect(outcome).not.toBe('readFailed');
    expect(
      outcome === 'ready' ? findIntegrityError(store.getState().pendingImport.data) : undefined,
    ).toBeUndefined();
    expect(getData()).toBe(expectedData);
  });
  await fc.assert(property, { seed: 9, numRuns: 500 });
});
