// `npm run dev`: the API with demo data, Metro for a phone, and the browser preview.
import { once } from 'node:events';
import { createServer } from 'node:net';

import {
  spawnExpo,
  spawnNode,
  stopProcess,
  TYPESCRIPT_NODE_ARGUMENTS,
  waitForOutput,
  type NodeProcess,
} from './child-processes';
import { createDatabase, getDatabaseUrl } from './database';
import { TEST_LOGINS, TEST_PASSWORD } from './demo/test-logins';
import { SetupError } from './setup-error';

const { PORT = '3000', METRO_PORT = '8081', PREVIEW_PORT = '8082' } = process.env;
const children: NodeProcess[] = [];

async function requireFreePort(variableName: string, port: string): Promise<void> {
  const server = createServer().listen(Number(port));
  await once(server, 'listening').catch(() => {
    throw new SetupError(
      `Port ${port} is in use. Stop the program that uses it, or set ${variableName} to another port.`,
    );
  });
  await once(server.close(), 'close');
}

async function exitWithChildren(exitCode: number): Promise<never> {
  await Promise.all(children.map((child) => stopProcess(child)));
  process.exit(exitCode);
}

function superviseProcess(child: NodeProcess): NodeProcess {
  children.push(child);
  child.stdout.pipe(process.stdout);
  child.once('exit', (exitCode) => void exitWithChildren(exitCode ?? 0));
  return child;
}

async function startProcesses(): Promise<void> {
  const watchArguments = [
    '--watch-path=server/src',
    '--watch-path=domain/src',
    '--watch-preserve-output',
  ];
  const api = superviseProcess(
    spawnNode([...watchArguments, ...TYPESCRIPT_NODE_ARGUMENTS, 'dev/server.ts'], { PORT }),
  );
  const appEnvironment = { EXPO_PUBLIC_DEV_API_PORT: PORT };
  const metro = superviseProcess(
    spawnExpo('dev/phone', ['start', '--dev-client', '--port', METRO_PORT], appEnvironment),
  );
  const preview = superviseProcess(
    spawnExpo('dev/preview', ['start', '--port', PREVIEW_PORT], appEnvironment),
  );
  await Promise.all([
    waitForOutput(api, /listening on/),
    waitForOutput(metro, /Waiting on/),
    waitForOutput(preview, /Waiting on/),
  ]);
}

function printSummary(): void {
  const emails = Object.values(TEST_LOGINS).map(({ email }) => email);
  console.log(`
Windrow is running. Ctrl-C stops it.

  Browser preview  http://localhost:${PREVIEW_PORT}
  API              http://localhost:${PORT}
  Metro for phones http://localhost:${METRO_PORT}

  Test logins      ${emails.join(', ')}
  Password         ${TEST_PASSWORD}
`);
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  process.on(signal, () => void exitWithChildren(0));
}
try {
  for (const [name, port] of Object.entries({ PORT, METRO_PORT, PREVIEW_PORT })) {
    await requireFreePort(name, port);
  }
  await createDatabase(getDatabaseUrl());
  await startProcesses();
  printSummary();
} catch (error) {
  console.error(error instanceof SetupError ? error.message : error);
  await exitWithChildren(1);
}
