export type { ServerOptions } from './app.module';
export { parseSettings, type Settings } from './config/settings';
export { createServer } from './create-server';
