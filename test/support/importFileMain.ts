import { readFileSync } from 'node:fs';

import { createDevice } from '../../dev/bench/device';

/** Imports the file twice, so that the second import replaces data of the same size. */
async function importFileTwice(filePath) {
  const { actions, getState } = createDevice(undefined, readFileSync(filePath));
  for (let attempt = 0; attempt < 2; attempt += 1) {
    const outcome = await actions.pickImportFile();
    if (outcome !== 'ready') return outcome;
    await actions.confirmImport();
  }
  return `${getState().data.checks.length} checks`;
}

importFileTwice(process.argv[2]).then(console.log);
