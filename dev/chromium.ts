import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

import { SetupError } from './setup-error';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function findChromiumPath(): string {
  const { CHROMIUM_PATH, PATH = '' } = process.env;
  const candidates = CHROMIUM_PATH
    ? [CHROMIUM_PATH]
    : PATH.split(delimiter).flatMap((directory) =>
        EXECUTABLE_NAMES.map((name) => join(directory, name)),
      );
  const executablePath = candidates.find((candidate) => existsSync(candidate));
  if (executablePath) return executablePath;
  throw new SetupError(
    'Chromium was not found. Install it with `apt install chromium`, or set CHROMIUM_PATH to its executable.',
  );
}
