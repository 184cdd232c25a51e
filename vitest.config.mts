import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

// Tests that need neither React Native nor a browser. Jest runs `*.test.tsx` and the native adapters.
export default defineConfig(({ mode }) => ({
  resolve: { alias: { '@': fileURLToPath(new URL('.', import.meta.url)) } },
  test: {
    include: [mode === 'soak' ? '**/*.soak.ts' : '**/*.test.ts'],
    exclude: ['**/node_modules/**', 'services/native/**', 'test/browser/**'],
    globalSetup: 'test/support/vitest-global-setup.ts',
    setupFiles: 'test/support/vitest-setup.ts',
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { requireAssertions: true, poll: { timeout: 20_000 } },
  },
}));
