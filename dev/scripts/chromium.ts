import which from 'which';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const executablePath = EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find(
    Boolean,
  );
  if (!executablePath) throw new Error(`PATH has none of ${EXECUTABLE_NAMES.join(', ')}`);
  return executablePath;
}

export function getLaunchOptions() {
  return { executablePath: process.env.CHROMIUM_PATH ?? findChromium() };
}
