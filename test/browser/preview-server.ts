import express from 'express';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { spawnExpo, waitForOutput } from '../../dev/child-processes';

/** Exports the preview and serves it on loopback. `previewUrl` opens it against `apiUrl`. */
export async function startPreviewServer(apiUrl: string) {
  await waitForOutput(
    spawnExpo('dev/preview', ['export', '--platform', 'web', '--no-minify'], {}),
    /^Exported/,
  );
  const fileServer = express().use(express.static('dev/preview/dist')).listen(0, '127.0.0.1');
  await once(fileServer, 'listening');
  const { port } = fileServer.address() as AddressInfo;
  const previewUrl = `http://127.0.0.1:${port}/?apiPort=${new URL(apiUrl).port}`;
  return { previewUrl, fileServer };
}
