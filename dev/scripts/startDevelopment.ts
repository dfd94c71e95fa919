import { getPortPromise } from 'portfinder';

import { spawnExpo } from './expoCli';

async function startServers(): Promise<void> {
  const metroPort = await getPortPromise({ port: 8081 });
  const previewPort = await getPortPromise({ port: metroPort + 1 });

  // Only Metro gets the terminal: the CLI prints its QR code and reads keys only on a TTY.
  const preview = spawnExpo(['start', 'dev', '--web', '--port', String(previewPort)], {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, BROWSER: 'none' },
  });
  const metro = spawnExpo(['start', '--go', '--port', String(metroPort)], {
    env: { ...process.env, SEEDLET_ALLOW_INTERNET: '1' },
  });
  console.log(`\nBrowser preview:   http://localhost:${previewPort}`);
  console.log(`With sample data:  http://localhost:${previewPort}/?scenario=family\n`);

  function stopServers() {
    preview.kill();
    metro.kill();
  }
  process.on('SIGINT', stopServers).on('SIGTERM', stopServers);
  for (const server of [preview, metro]) {
    server.on('exit', (exitCode) => {
      if (exitCode) process.exitCode = exitCode;
      stopServers();
    });
  }
}

void startServers();
