import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const MACOS_PATHS = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

export function findChromium(): string {
  const { CHROMIUM_PATH, PATH = '' } = process.env;
  if (CHROMIUM_PATH && !existsSync(CHROMIUM_PATH)) {
    throw new Error(`CHROMIUM_PATH (${CHROMIUM_PATH}) does not exist`);
  }
  const candidates = EXECUTABLE_NAMES.flatMap(name =>
    PATH.split(delimiter).map(directory => join(directory, name)),
  );
  const path =
    CHROMIUM_PATH || [...candidates, ...MACOS_PATHS].find(existsSync);
  if (!path) {
    throw new Error(
      'Chromium was not found. Install Chromium or Google Chrome, or set CHROMIUM_PATH to its executable.',
    );
  }
  return path;
}
