import { once } from 'node:events';
import { createServer } from 'node:http';

export async function startHttpServer(requestHandler, { port, host }, onExit) {
  const server = createServer(requestHandler).listen(port, host);
  await once(server, 'listening');
  onExit(() => server.close().closeAllConnections());
  return server;
}
