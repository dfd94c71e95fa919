import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { generateFamily } from '../../dev/samples/generatedFamily';
import { serializeExportFile } from '../../src/persistence/exportFile';
import { readFixture, TODAY } from '../support/families';

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'seedlet-'));
afterAll(() => rmSync(temporaryDirectory, { recursive: true }));

function runScript(scriptPath, content, ...scriptArguments) {
  const filePath = path.join(temporaryDirectory, 'input.json');
  writeFileSync(filePath, content);
  const nodeArguments = [
    '--max-old-space-size=512',
    '--import',
    'tsx',
    scriptPath,
    filePath,
    ...scriptArguments,
  ];
  return spawnSync(process.execPath, nodeArguments, { encoding: 'utf8' });
}

describe('inspect-backup', () => {
  const inspectContent = (content) =>
    runScript('dev/scripts/inspectBackup.ts', content, '--today', TODAY);

  test('prints the summary of a file with only the required fields', () => {
    const { stdout } = inspectContent(readFixture('spec-fields-only.json'));
    expect(JSON.parse(stdout)).toEqual(JSON.parse(readFixture('spec-fields-only.summary.json')));
  });

  test('exits 1 and names the cause for an unreadable file', () => {
    expect(inspectContent('')).toMatchObject({
      status: 1,
      stdout: '',
      stderr: expect.stringContaining('This file could not be read. It is empty.'),
    });
  });
});

describe('under a 512 MB heap', () => {
  const importContent = (content) =>
    runScript('test/support/importFileMain.ts', content).stdout.trim();

  test('a ten-year file imports', () => {
    const data = generateFamily({
      seed: 5,
      today: TODAY,
      childCount: 3,
      missionsPerChild: 6,
      dayCount: 3650,
    });
    expect(importContent(serializeExportFile(data, `${TODAY}T12:00:00Z`, 'en'))).toBe(
      '65700 checks',
    );
  });

  test.each([
    ['an oversized file', () => Buffer.alloc(101 * 1024 * 1024, ' '), 'tooLarge'],
    ['deeply nested arrays', () => '['.repeat(40e6) + ']'.repeat(40e6), 'wrongApp'],
    ['deeply nested objects', () => '{"a":'.repeat(15e6), 'wrongApp'],
    ['millions of tiny values', () => `[${'0,'.repeat(45e6)}0]`, 'wrongApp'],
  ])('%s is refused', (_description, createContent, expectedCause) => {
    expect(importContent(createContent())).toBe(expectedCause);
  });
});
