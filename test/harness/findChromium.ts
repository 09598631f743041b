import { homedir } from 'node:os';
import { OperatorError } from '@derkenar/server/core/errors';
import which from 'which';

const MAC_EXECUTABLES = ['Chromium', 'Google Chrome'].map(
  name => `/Applications/${name}.app/Contents/MacOS/${name}`,
);

// Chrome precedes chromium-browser, which on Ubuntu can be a script that only asks for a snap.
const CANDIDATES = [
  'chromium',
  'google-chrome',
  'google-chrome-stable',
  'chromium-browser',
  ...MAC_EXECUTABLES,
  ...MAC_EXECUTABLES.map(executablePath => homedir() + executablePath),
];

/** Returns the path of `CHROMIUM_PATH`, of Chromium on `PATH`, or of an installed Chrome. */
export async function findChromium() {
  const { CHROMIUM_PATH } = process.env;
  for (const candidate of CHROMIUM_PATH ? [CHROMIUM_PATH] : CANDIDATES) {
    const executablePath = await which(candidate, { nothrow: true });
    if (executablePath) return executablePath;
  }
  throw new OperatorError(
    CHROMIUM_PATH
      ? `CHROMIUM_PATH must name an executable file, received "${CHROMIUM_PATH}"`
      : 'Browser tests need Google Chrome or Chromium. Install one, or set CHROMIUM_PATH in .env.',
  );
}
