import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const MACOS_PATHS = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

/** Returns `CHROMIUM_PATH`, or else the path of an installed browser. */
export function findChromium(): string {
  const candidates = (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap(directory => EXECUTABLE_NAMES.map(name => join(directory, name)));
  const path =
    process.env.CHROMIUM_PATH ??
    [...candidates, ...MACOS_PATHS].find(existsSync);
  if (path === undefined) {
    throw new Error('Chromium not found: add it to PATH or set CHROMIUM_PATH');
  }
  return path;
}
