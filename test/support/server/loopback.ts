import { once } from 'node:events';
import { createServer } from 'node:http';
import { parseConfig } from '../../../server/config';
import { startServer } from '../../../server/server';
import { createBackendClients } from '../../../services/backend/backend-clients';

const openServers = [];

afterEach(() => {
  for (const server of openServers.splice(0)) {
    server.closeAllConnections();
    server.close();
  }
});

/** Starts an HTTP server that closes after the test. `requests` records each request and when it closes. */
export async function startLoopbackServer(handleRequest, host = '127.0.0.1') {
  const requests = [];
  const server = createServer((request, response) => {
    requests.push({ url: request.url, headers: request.headers, closed: once(response, 'close') });
    handleRequest(request, response);
  });
  openServers.push(server);
  await once(server.listen(0, host), 'listening');
  const { port } = server.address();
  return {
    url: `http://${host.includes(':') ? `[${host}]` : host}:${port}`,
    port,
    requests,
    waitForRequest: () => once(server, 'request'),
  };
}

/** Starts the real backend, which closes after the test, and creates the app's real clients for it. */
export async function startBackend(environment = {}, overrides = {}) {
  const server = await startServer(parseConfig({ PORT: '0', ...environment }), overrides);
  openServers.push(server);
  const url = `http://127.0.0.1:${server.address().port}`;
  return { url, ...createBackendClients({ baseUrl: url, fetch }) };
}

export function sendJson(response, status, body) {
  response.writeHead(status, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));
}
