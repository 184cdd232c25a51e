// Exports the iOS and Android bundles and fails if either contains dev or test code.
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const OUTPUT_DIRECTORY = 'dist';
const FORBIDDEN_SOURCE = /^\/?(dev|test|bench|server)\/|\.test\.tsx?$/;

// The source map of a bytecode export omits JSON files.
execFileSync(
  process.execPath,
  [
    'node_modules/expo/bin/cli',
    'export',
    '--no-bytecode',
    '--source-maps',
    '--output-dir',
    OUTPUT_DIRECTORY,
  ],
  {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: {
      EXPO_PUBLIC_API_URL: 'https://api.example.com',
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
    },
  },
);

for (const platform of ['ios', 'android']) {
  const directory = join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const mapFileName = readdirSync(directory).find((fileName) => fileName.endsWith('.map'));
  if (!mapFileName) throw new Error(`${directory} has no source map`);
  /** @type {{ sources: string[] }} */
  const { sources } = JSON.parse(readFileSync(join(directory, mapFileName), 'utf8'));
  // Confirms that the paths have the form that FORBIDDEN_SOURCE expects.
  if (!sources.includes('/app/app.tsx')) {
    throw new Error(`${platform} source map lacks /app/app.tsx`);
  }

  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`${platform} bundle contains ${forbiddenSources.join(', ')}`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/ or test/`);
}
