import { describeError } from './common/describe-error';
import { parseSettings } from './config/settings';
import { createServer } from './create-server';

try {
  const settings = parseSettings(process.env);
  const app = await createServer({ settings });
  app.enableShutdownHooks();
  await app.listen(settings.PORT, settings.HOST);
  console.log(`Windrow API listening on ${await app.getUrl()}`);
} catch (error) {
  console.error(describeError(error));
  process.exit(1);
}
