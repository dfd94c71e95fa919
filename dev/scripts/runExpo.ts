import { spawnExpo } from './expoCli';

spawnExpo(process.argv.slice(2)).on('exit', (exitCode) => process.exit(exitCode ?? 1));
