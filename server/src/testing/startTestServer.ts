import type { TestContext } from 'node:test';

import pino from 'pino';

import { httpConfigSchema } from '../config/httpConfig';
import { parseEnvironment, type EnvironmentVariables } from '../config/parseEnvironment';
import { createApp } from '../createApp';
import { startHttpServer } from '../http/startHttpServer';
import type { Verifiers } from '../verification/types';

async function acceptAttestation(): Promise<void> {}

async function rejectCall(): Promise<never> {
  throw new Error('The test passed no verifier for this call');
}

/** Attestation passes by default, so that a store's tests need none. */
const DEFAULT_VERIFIERS: Verifiers = {
  appAttest: { issueChallenge: rejectCall, verifyAttestation: acceptAttestation },
  appStore: { verifyPurchase: rejectCall },
  playIntegrity: { verifyAttestation: acceptAttestation },
  googlePlay: { verifyPurchase: rejectCall },
};

interface TestServerOptions {
  environment?: EnvironmentVariables;
  verifiers?: Partial<Verifiers>;
}

/** Serves the app on loopback until the test ends. */
export async function startTestServer(
  context: TestContext,
  { environment = {}, verifiers }: TestServerOptions = {},
) {
  const logLines: string[] = [];
  const app = createApp({
    config: parseEnvironment(httpConfigSchema, environment),
    logger: pino({ level: 'debug' }, { write: (line) => logLines.push(line) }),
    verifiers: { ...DEFAULT_VERIFIERS, ...verifiers },
  });
  const server = await startHttpServer(app, '127.0.0.1', 0);
  context.after(() => server.close());
  return { url: server.url, logLines };
}
