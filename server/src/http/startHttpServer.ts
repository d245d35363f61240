import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

const REQUEST_TIMEOUT_MS = 30_000;
const TIMEOUT_CHECK_INTERVAL_MS = 1000;
/** Longer than the 60 s idle timeout of common load balancers, so that they close first. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

export interface RunningServer {
  url: string;
  /** Stops listening, and aborts the requests that are still active after `gracePeriodMs`. */
  close(gracePeriodMs?: number): Promise<void>;
}

export async function startHttpServer(
  handleRequest: RequestListener,
  host: string,
  port: number,
): Promise<RunningServer> {
  const server = createServer(
    {
      requestTimeout: REQUEST_TIMEOUT_MS,
      connectionsCheckingInterval: TIMEOUT_CHECK_INTERVAL_MS,
      keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS,
    },
    handleRequest,
  );
  // Disconnects a client that stops reading its download.
  server.setTimeout(REQUEST_TIMEOUT_MS);
  // `server.close` closes only the keep-alive connections that are idle when it is called.
  server.on('request', (_request, response) => {
    response.once('close', () => {
      if (!server.listening) server.closeIdleConnections();
    });
  });
  await once(server.listen(port, host), 'listening');

  const { address, family, port: boundPort } = server.address() as AddressInfo;
  return {
    url: `http://${family === 'IPv6' ? `[${address}]` : address}:${boundPort}`,
    async close(gracePeriodMs = 0) {
      const timer = setTimeout(() => server.closeAllConnections(), gracePeriodMs);
      await once(server.close(), 'close');
      clearTimeout(timer);
    },
  };
}
