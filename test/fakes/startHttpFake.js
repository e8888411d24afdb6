import { once } from 'node:events';
import { createServer } from 'node:http';
import { text as readText } from 'node:stream/consumers';

import { createApiClient } from '../../src/api/apiClient';
import { createOfflineApi } from './createOfflineApi';
import { listContractViolations } from './openApiValidation';

const runningServers = [];
const contractViolations = [];

afterEach(() => {
  runningServers.splice(0).forEach(server => {
    server.close();
    server.closeAllConnections();
  });
  expect(contractViolations.splice(0)).toEqual([]);
});

/** Serves `requestListener` on loopback until the test ends, and resolves to a real API client. */
export async function startLoopbackServer(requestListener) {
  const server = createServer(requestListener).listen(0, '127.0.0.1');
  runningServers.push(server);
  await once(server, 'listening');
  return {
    ...createApiClient({ apiUrl: `http://127.0.0.1:${server.address().port}` }),
    openEntitlementSocket: createOfflineApi().openEntitlementSocket,
  };
}

/** Serves `backend` over HTTP. A request or response that violates openapi.json fails the test. */
export function startHttpFake(backend) {
  return startLoopbackServer(async (httpRequest, httpResponse) => {
    const bodyText = await readText(httpRequest);
    const request = {
      route: `${httpRequest.method} ${httpRequest.url}`,
      sessionToken: /^Bearer (.+)/.exec(httpRequest.headers.authorization)?.[1],
      body: bodyText ? JSON.parse(bodyText) : undefined,
    };
    const response = backend.handleRequest(request);
    contractViolations.push(...listContractViolations(request, response));
    httpResponse
      .writeHead(response.status, { 'Content-Type': 'application/json', ...response.headers })
      .end(JSON.stringify(response.body));
  });
}
