import { existsSync } from 'node:fs';
import { findProgram } from './find-program';

const MAC_APPS = ['Chromium', 'Google Chrome'].map(
  (name) => `/Applications/${name}.app/Contents/MacOS/${name}`,
);

/** The browser for the end-to-end tests: `CHROMIUM_PATH`, or the system's own. */
export function findChromium(): string | undefined {
  return (
    process.env.CHROMIUM_PATH ??
    findProgram('chromium', 'chromium-browser', 'google-chrome') ??
    MAC_APPS.find((path) => existsSync(path))
  );
}
