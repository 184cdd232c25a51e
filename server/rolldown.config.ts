import { isAbsolute } from 'node:path';
import { defineConfig } from 'rolldown';

const BUNDLED_IMPORT = /^(\.|\0|@windrow\/|@oxc-project\/)/;

export default defineConfig({
  input: { main: 'src/main.ts', 'mark-restored': 'src/mark-restored.ts' },
  platform: 'node',
  external: (id: string): boolean => !isAbsolute(id) && !BUNDLED_IMPORT.test(id),
  output: { dir: 'dist', sourcemap: true, cleanDir: true },
});
