import type { TestContext } from 'node:test';

import express, { json } from 'express';

import { startHttpServer } from '../http/startHttpServer';

export type FakeResponse = { status?: number; body?: unknown } | 'timeout' | 'disconnect';

/** A loopback HTTP server that answers each `METHOD /path` from `responses`, and records requests. */
export async function startFakeStore(context: TestContext, notFoundBody: object) {
  const responses = new Map<string, FakeResponse>();
  const requests: { route: string; authorization?: string; body: unknown }[] = [];
  const app = express().use(json(), (request, response) => {
    const route = `${request.method} ${request.path}`;
    requests.push({ route, authorization: request.get('Authorization'), body: request.body });
    const fakeResponse = responses.get(route) ?? { status: 404, body: notFoundBody };
    if (fakeResponse === 'timeout') return;
    if (fakeResponse === 'disconnect') response.destroy();
    else response.status(fakeResponse.status ?? 200).send(fakeResponse.body);
  });
  const server = await startHttpServer(app, '127.0.0.1', 0);
  context.after(() => server.close());
  return { url: server.url, responses, requests };
}

export const OUTAGES: Record<string, FakeResponse> = {
  'answers 401': { status: 401, body: { error: { code: 401 } } },
  'answers 403': { status: 403, body: { error: { code: 403 } } },
  'answers 429': { status: 429, body: { error: { code: 429 } } },
  'answers 500': { status: 500, body: { error: { code: 500 } } },
  'answers 410 with HTML': { status: 410, body: '<h1>Gone</h1>' },
  'answers 200 with HTML': { body: '<h1>Maintenance</h1>' },
  'answers 200 with an empty object': { body: {} },
  'resets the connection': 'disconnect',
  'exceeds the timeout': 'timeout',
};

export const SHORT_TIMEOUT = { VERIFY_TIMEOUT_MS: '1000' };
