import assert from 'node:assert/strict';
import { once } from 'node:events';
import { get, type IncomingMessage } from 'node:http';
import { setTimeout } from 'node:timers/promises';

import {
  challengeResponseSchema,
  errorResponseSchema,
  verifyResponseSchema,
  type ApiErrorCode,
  type VerifyResponse,
} from '@/types/api';

export function postVerify(url: string, body: unknown): Promise<Response> {
  const headers = { 'Content-Type': 'application/json' };
  return fetch(`${url}/verify`, { method: 'POST', headers, body: JSON.stringify(body) });
}

export async function fetchChallenge(url: string): Promise<string> {
  const response = await fetch(`${url}/attestation/challenge`, { method: 'POST' });
  return challengeResponseSchema.parse(await response.json()).challenge;
}

export function postUpload(url: string, byteCount: number): Promise<Response> {
  return fetch(`${url}/speed/up`, { method: 'POST', body: new Uint8Array(byteCount) });
}

/** Sends no Content-Length. */
export function postChunkedUpload(url: string, byteCount: number): Promise<Response> {
  const body = new Blob([new Uint8Array(byteCount)]).stream();
  return fetch(`${url}/speed/up`, { method: 'POST', body, duplex: 'half' });
}

/** Reads the whole body and returns the status code. */
export async function downloadBytes(
  url: string,
  byteCount: number,
  forwardedFor?: string,
): Promise<number> {
  const headers = forwardedFor ? { 'X-Forwarded-For': forwardedFor } : undefined;
  const response = await fetch(`${url}/speed/down?bytes=${byteCount}`, { headers });
  await response.body?.pipeTo(new WritableStream());
  return response.status;
}

/** Resolves with a paused response. */
export async function openDownload(url: string, byteCount: number): Promise<IncomingMessage> {
  const [response] = await once(get(`${url}/speed/down?bytes=${byteCount}`), 'response');
  return response;
}

export async function waitUntil(predicate: () => boolean | Promise<boolean>): Promise<void> {
  const signal = AbortSignal.timeout(30_000);
  while (!(await predicate())) await setTimeout(20, undefined, { signal });
}

export async function assertApiError(
  response: Response,
  expectedStatus: number,
  expectedCode: ApiErrorCode,
  expectedMessage = /./,
): Promise<void> {
  assert.equal(response.status, expectedStatus);
  const { code, message } = errorResponseSchema.parse(await response.json());
  assert.equal(code, expectedCode);
  assert.match(message, expectedMessage);
}

export async function assertVerified(response: Response, expected: VerifyResponse): Promise<void> {
  assert.equal(response.status, 200);
  assert.deepEqual(verifyResponseSchema.parse(await response.json()), expected);
}
