// The server process of the tests: the production modules with test stand-ins.
import { createServer, parseSettings } from '@windrow/server';

const settings = parseSettings(process.env);
const app = await createServer({ settings });
// The browser tests load the preview from another origin.
app.enableCors();
app.enableShutdownHooks();
await app.listen(settings.PORT, settings.HOST);
console.log(`Windrow API listening on ${await app.getUrl()}`);
