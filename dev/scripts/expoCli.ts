import { spawn, type SpawnOptions } from 'node:child_process';

/** Runs the Expo CLI without its network calls, on any operating system's shell. */
export function spawnExpo(cliArguments: string[], options: SpawnOptions = {}) {
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), ...cliArguments], {
    stdio: 'inherit',
    ...options,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...options.env },
  });
}
