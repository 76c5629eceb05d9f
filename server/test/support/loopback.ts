import {once} from 'node:events';
import {createServer} from 'node:http';

/** Serves `handler` on a free loopback port, to play an outside service. */
export async function serveOnLoopback(handler) {
  const server = createServer(handler).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const {port} = server.address();
  return {
    port,
    url: `http://127.0.0.1:${port}`,
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}

export async function freePort() {
  const probe = await serveOnLoopback(() => {});
  await probe.close();
  return probe.port;
}
