import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { it, type TestContext } from 'node:test';

import type { EnvironmentVariables } from '../config/parseEnvironment';
import {
  ACTIVE_MONTHLY,
  activeStore,
  APP_ID,
  FUTURE_DATE,
  PAST_DATE,
  PURCHASE,
} from '../testing/fixtures';
import { assertApiError, assertVerified, postVerify } from '../testing/http';
import { startFakeGoogleApi } from '../testing/startFakeGoogleApi';
import { OUTAGES, SHORT_TIMEOUT, type FakeResponse } from '../testing/startFakeStore';
import { startTestServer } from '../testing/startTestServer';
import { createPlayIntegrityVerifier } from './createPlayIntegrityVerifier';

const ATTESTATION = { kind: 'playIntegrity', token: 'secret-integrity-token' };
const ATTESTED_TEXT = '["app.netroster.monthly","secret-purchase-token",""]';

function buildVerdict({
  requestPackageName = APP_ID,
  requestHash = createHash('sha256').update(ATTESTED_TEXT).digest('hex'),
  timestampMillis = String(Date.now()),
  appRecognitionVerdict = 'PLAY_RECOGNIZED',
  packageName = APP_ID,
  deviceRecognitionVerdict = ['MEETS_DEVICE_INTEGRITY'],
} = {}): FakeResponse {
  const tokenPayloadExternal = {
    requestDetails: { requestPackageName, requestHash, timestampMillis },
    appIntegrity: { appRecognitionVerdict, packageName },
    deviceIntegrity: { deviceRecognitionVerdict },
  };
  return { body: { tokenPayloadExternal } };
}

async function postAttestation(
  context: TestContext,
  decodeResponse: FakeResponse,
  environment?: EnvironmentVariables,
) {
  const { responses, requests, clientOptions } = await startFakeGoogleApi(context);
  responses.set(`POST /v1/${APP_ID}:decodeIntegrityToken`, decodeResponse);
  const playIntegrity = createPlayIntegrityVerifier(APP_ID, clientOptions);
  const verifiers = { playIntegrity, googlePlay: activeStore };
  const { url, logLines } = await startTestServer(context, { environment, verifiers });
  const response = await postVerify(url, { ...PURCHASE, attestation: ATTESTATION });
  return { response, requests, logLines };
}

it('accepts a recognized app on a genuine device', async (context) => {
  const { response } = await postAttestation(context, buildVerdict());

  await assertVerified(response, ACTIVE_MONTHLY);
});

it("sends the token to Google with the server's credentials", async (context) => {
  const { requests } = await postAttestation(context, buildVerdict());

  assert.deepEqual(requests[0]?.body, { integrityToken: ATTESTATION.token });
  assert.equal(requests[0]?.authorization, 'Bearer secret-access-token');
});

const INVALID_FIELDS: [string, unknown][] = [
  ['requestPackageName', 'app.other'],
  ['requestHash', 'other'],
  ['timestampMillis', String(Date.parse(PAST_DATE))],
  ['timestampMillis', String(Date.parse(FUTURE_DATE))],
  ['timestampMillis', null],
  ['appRecognitionVerdict', 'UNRECOGNIZED_VERSION'],
  ['packageName', 'app.other'],
  ['deviceRecognitionVerdict', ['MEETS_BASIC_INTEGRITY']],
  ['deviceRecognitionVerdict', null],
];

for (const [field, value] of INVALID_FIELDS) {
  it(`rejects a verdict with ${field} ${value}`, async (context) => {
    const { response } = await postAttestation(context, buildVerdict({ [field]: value }));

    await assertApiError(response, 403, 'invalidAttestation', new RegExp(field));
  });
}

it('rejects a token that Google cannot decode', async (context) => {
  const body = { error: { code: 400 } };

  const { response } = await postAttestation(context, { status: 400, body });

  await assertApiError(response, 403, 'invalidAttestation', /decode/);
});

for (const [name, outage] of Object.entries(OUTAGES)) {
  it(`answers 503 and logs no token when Play Integrity ${name}`, async (context) => {
    const { response, logLines } = await postAttestation(context, outage, SHORT_TIMEOUT);

    await assertApiError(response, 503, 'unavailable');
    assert.doesNotMatch(logLines.join(''), /secret/);
  });
}
