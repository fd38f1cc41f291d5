import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

import type { LaunchOptions } from '@playwright/test';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe'];

/** Uses `CHROMIUM_PATH` if it is set, and otherwise searches `PATH`. */
export function getChromiumOptions(): LaunchOptions {
  const environment: Partial<Record<string, string>> = process.env;
  const candidates = (environment.PATH ?? '')
    .split(delimiter)
    .flatMap((directory) => EXECUTABLE_NAMES.map((name) => join(directory, name)));
  const executablePath = environment.CHROMIUM_PATH ?? candidates.find((path) => existsSync(path));
  if (!executablePath)
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
  return { executablePath };
}
