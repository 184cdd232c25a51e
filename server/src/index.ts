export type { ServerOptions } from './app.module';
export { parseSettings, type Settings } from './config/settings';
export { createServer } from './create-server';
export type { MailGateway, MailMessage } from './mail/mail-gateway';
export type { PushGateway } from './push/push-gateway';
export { SocketPushGateway } from './push/socket-push-gateway';
export type { RegistryGateway, RegistryLookupResult } from './registry/registry-gateway';
