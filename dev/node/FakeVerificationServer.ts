import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

/** A loopback HTTP server that sends `response` to every request. */
export class FakeVerificationServer {
  /** Null leaves each request unanswered. */
  response: { status: number; body: unknown } | null = null;
  readonly requests: { method?: string; url?: string; body: string }[] = [];

  private readonly server = createServer(async (request, response) => {
    this.requests.push({ method: request.method, url: request.url, body: await text(request) });
    if (!this.response) return;
    response.writeHead(this.response.status, { 'Content-Type': 'application/json' });
    response.end(JSON.stringify(this.response.body));
  });

  /** Returns the base URL. */
  async startListening(): Promise<string> {
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
    return `http://127.0.0.1:${(this.server.address() as AddressInfo).port}`;
  }

  async stopListening(): Promise<void> {
    if (!this.server.listening) return;
    this.server.close().closeAllConnections();
    await once(this.server, 'close');
  }
}
