import express from 'express';
import { once } from 'node:events';

import { spawnExpo, waitForOutput } from '../../dev/child-processes';
import { startSharedServer } from '../support/test-server';

/** Exports the preview and serves it beside a test server. */
export default async function startPreview() {
  const stopApi = await startSharedServer();
  try {
    await waitForOutput(
      spawnExpo('dev/preview', ['export', '--platform', 'web', '--no-minify'], {}),
      /^Exported/,
    );
  } catch (error) {
    await stopApi();
    throw error;
  }

  const fileServer = express().use(express.static('dev/preview/dist')).listen(0, '127.0.0.1');
  await once(fileServer, 'listening');
  const apiPort = new URL(process.env.TEST_API_URL).port;
  process.env.TEST_PREVIEW_URL = `http://127.0.0.1:${fileServer.address().port}/?apiPort=${apiPort}`;

  return async () => {
    fileServer.close();
    await stopApi();
  };
}
