// The server process of the tests: the production modules with test stand-ins.
import { createServer, parseSettings, SocketPushGateway } from '@windrow/server';
import { Router } from 'express';

import { RecordingPushGateway } from '../../dev/fakes/recording-push-gateway';
import { FakeRegistryGateway } from '../fakes/gateways/fake-registry-gateway';
import { InMemoryMailGateway } from '../fakes/gateways/in-memory-mail-gateway';

const settings = parseSettings(process.env);
const mailGateway = new InMemoryMailGateway();
let pushGateway: RecordingPushGateway;
const app = await createServer({
  settings,
  registryGateway: new FakeRegistryGateway(),
  mailGateway,
  createPushGateway(realtime) {
    pushGateway = new RecordingPushGateway(new SocketPushGateway(realtime));
    return pushGateway;
  },
});

// Tests run in other processes and reach the stand-ins through `server-gateways.ts`.
const standInRouter = Router()
  .get('/mail/:email', ({ params }, response) =>
    response.json(mailGateway.listMessages(params.email)),
  )
  .get('/device-tokens', (_request, response) => response.json([...pushGateway.deviceTokens]))
  .get('/pushes/:memberId', ({ params }, response) =>
    response.json(pushGateway.listPayloads(params.memberId)),
  )
  .post('/pushes/:memberId/replay', async ({ params }, response) => {
    await pushGateway.replaySends(params.memberId);
    response.end();
  });
app.use('/test', standInRouter);
// The browser tests load the preview from another origin.
app.enableCors();
app.enableShutdownHooks();
await app.listen(settings.PORT, settings.HOST);
console.log(`Windrow API listening on ${await app.getUrl()}`);
