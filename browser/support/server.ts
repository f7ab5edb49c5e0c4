import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import handler from 'serve-handler';

export interface StaticServer {
  origin: string;
  close(): void;
}

/** Serves a build as any static host would, with no special headers. */
export async function serve(folder = 'dist'): Promise<StaticServer> {
  const rewrites = [{ source: '**', destination: '/index.html' }];
  const server = createServer((request, response) =>
    handler(request, response, { public: folder, rewrites }),
  );
  await new Promise<void>((listening) => server.listen(0, '127.0.0.1', listening));
  return {
    origin: `http://localhost:${(server.address() as AddressInfo).port}`,
    close: () => server.close().closeAllConnections(),
  };
}
