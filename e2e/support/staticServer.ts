import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import sirv from 'sirv';

const BUILD_DIRECTORIES = {
  production: 'apps/mobile/dist/web',
  dev: 'apps/mobile/dev/dist/web',
};

/** Serves the web export of an entry point on a free loopback port. */
export async function serveBuild(entryPoint: keyof typeof BUILD_DIRECTORIES) {
  const directory = path.resolve(__dirname, '../..', BUILD_DIRECTORIES[entryPoint]);
  const server = createServer(sirv(directory, { single: true })).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => server.close().closeAllConnections(),
  };
}
