const cleanups: (() => unknown)[] = [];

/** Registers a function that runs after the current test, under Vitest and Jest alike. */
export function registerCleanup(cleanup: () => unknown) {
  cleanups.push(cleanup);
}

export async function runCleanups() {
  for (const cleanup of cleanups.splice(0).reverse()) await cleanup();
}
