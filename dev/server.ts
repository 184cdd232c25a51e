import { createServer, parseSettings, SocketPushGateway } from '@windrow/server';
import { create as createHttpClient } from 'axios';

import { FakeRegistryGateway } from '../test/fakes/gateways/fake-registry-gateway';
import { getDatabaseUrl } from './database';
import { simulateCrew } from './demo/crew-simulation';
import { ensureDemoGroup } from './demo/seed-demo-group';
import { ConsoleMailGateway } from './fakes/console-mail-gateway';
import { RecordingPushGateway } from './fakes/recording-push-gateway';

const settings = parseSettings({
  JWT_SECRET: 'windrow-development-secret-not-for-production',
  // A phone reaches the API over the local network.
  HOST: '0.0.0.0',
  LOG_LEVEL: 'warn',
  ...process.env,
  DATABASE_URL: getDatabaseUrl(),
});

const app = await createServer({
  settings,
  registryGateway: new FakeRegistryGateway(),
  mailGateway: new ConsoleMailGateway(),
  createPushGateway: (realtime) => new RecordingPushGateway(new SocketPushGateway(realtime)),
});
// The browser preview has its own origin.
app.enableCors();
app.enableShutdownHooks();
await app.listen(settings.PORT, settings.HOST);

const apiUrl = `http://127.0.0.1:${settings.PORT}`;
const httpClient = createHttpClient({ baseURL: apiUrl, proxy: false });
await ensureDemoGroup(httpClient, settings.DATABASE_URL);

const simulation = new AbortController();
for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => simulation.abort());
void simulateCrew(httpClient, simulation.signal);
console.log(`Windrow API listening on ${apiUrl}`);
