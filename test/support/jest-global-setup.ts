import { startSharedServer } from './test-server';

export default async function startServer() {
  globalThis.stopSharedServer = await startSharedServer();
}
