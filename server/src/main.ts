import { describeError } from './common/describe-error';
import { parseSettings } from './config/settings';
import { createServer } from './create-server';
import { SmtpMailGateway } from './mail/smtp-mail-gateway';
import { SocketPushGateway } from './push/socket-push-gateway';
import { TkgmRegistryGateway } from './registry/tkgm-registry-gateway';

try {
  const settings = parseSettings(process.env);
  const { REGISTRY_URL, SMTP_URL, MAIL_FROM } = settings;
  const app = await createServer({
    settings,
    registryGateway: REGISTRY_URL ? new TkgmRegistryGateway(REGISTRY_URL) : null,
    mailGateway: SMTP_URL && MAIL_FROM ? new SmtpMailGateway(SMTP_URL, MAIL_FROM) : null,
    createPushGateway: (realtime) => new SocketPushGateway(realtime),
  });
  app.enableShutdownHooks();
  await app.listen(settings.PORT, settings.HOST);
  console.log(`Windrow API listening on ${await app.getUrl()}`);
} catch (error) {
  console.error(describeError(error));
  process.exit(1);
}
