// Packs the phone's SQL migrations into one JSON file, which Metro bundles without a plugin.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';

const directory = new URL('../services/database/migrations/', import.meta.url);
const scripts = readdirSync(directory)
  .filter((fileName) => fileName.endsWith('.sql'))
  .sort()
  .map((fileName) =>
    readFileSync(new URL(fileName, directory), 'utf8').replaceAll('--> statement-breakpoint', ''),
  );
writeFileSync(
  new URL('packed-migrations.json', directory),
  `${JSON.stringify(scripts, null, 2)}\n`,
);
