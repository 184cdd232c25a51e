import { spawn, type ChildProcess, type ChildProcessByStdio } from 'node:child_process';
import { once } from 'node:events';
import { resolve } from 'node:path';
import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';

import { SetupError } from './setup-error';

export type NodeProcess = ChildProcessByStdio<null, Readable, null>;
type Environment = Record<string, string | undefined>;

// Paths are relative to the repository root, where npm runs every script.
export const TYPESCRIPT_NODE_ARGUMENTS = ['--import', './scripts/register-typescript.mjs'];

export function spawnNode(
  nodeArguments: string[],
  environment: Environment,
  cwd?: string,
): NodeProcess {
  return spawn(process.execPath, nodeArguments, {
    cwd,
    env: { ...process.env, ...environment },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}

/** Runs the Expo CLI in `projectDirectory` without contacting Expo's servers. */
export function spawnExpo(
  projectDirectory: string,
  expoArguments: string[],
  environment: Environment,
): NodeProcess {
  const expoEnvironment = {
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_UNSTABLE_HEADLESS: '1',
    BROWSER: 'none',
  };
  return spawnNode(
    [resolve('node_modules/expo/bin/cli'), ...expoArguments],
    { ...expoEnvironment, ...environment },
    projectDirectory,
  );
}

/** Resolves with the first output line that matches `pattern`. Rejects if the process exits first. */
export function waitForOutput(child: NodeProcess, pattern: RegExp): Promise<RegExpExecArray> {
  return new Promise((resolveMatch, reject) => {
    createInterface({ input: child.stdout }).on('line', (line) => {
      const match = pattern.exec(line);
      if (match) resolveMatch(match);
    });
    child.once('exit', (code) =>
      reject(new SetupError(`${child.spawnargs.slice(1).join(' ')} exited with code ${code}`)),
    );
  });
}

export async function stopProcess(
  child: ChildProcess,
  signal: NodeJS.Signals = 'SIGTERM',
): Promise<void> {
  if (child.exitCode !== null || child.signalCode !== null) return;
  child.kill(signal);
  await once(child, 'exit');
}
