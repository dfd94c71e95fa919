import { once } from 'node:events';
import { readFileSync, statSync } from 'node:fs';

import { spawnExpo } from './expoCli';

const MAX_BUNDLE_BYTES = 4_500_000;
const PLATFORMS = ['ios', 'android'];

// The Hermes compiler ships no Linux Arm binary. The export still checks every import there.
const hasHermesCompiler = !(process.platform === 'linux' && process.arch === 'arm64');

async function exportBundles(): Promise<void> {
  const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  const exporter = spawnExpo([
    'export',
    // As in a release build, debug information goes to the source map instead of the bundle.
    '--source-maps',
    ...platformArguments,
    ...(hasHermesCompiler ? [] : ['--no-bytecode']),
  ]);
  const [exitCode] = await once(exporter, 'exit');
  if (exitCode !== 0) throw new Error(`expo export exited with code ${exitCode}`);

  const { fileMetadata } = JSON.parse(readFileSync('dist/metadata.json', 'utf8'));
  for (const platform of PLATFORMS) {
    const { size } = statSync(`dist/${fileMetadata[platform].bundle}`);
    console.log(`${platform} bundle: ${size} bytes, limit ${MAX_BUNDLE_BYTES}`);
    if (size > MAX_BUNDLE_BYTES) process.exitCode = 1;
  }
}

void exportBundles();
