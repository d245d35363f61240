import assert from 'node:assert/strict';
import { it, type TestContext } from 'node:test';

import { setAppAttestRootCertificate } from 'appattest-checker-node';
import { countBy, range } from 'es-toolkit';

import { PRODUCT_IDS, type Attestation, type Purchase } from '@/types/api';

import { migrateDatabase } from '../db/migrateDatabase';
import { createAppAttestDevice, type DeviceOptions } from '../testing/createAppAttestDevice';
import { createTestDatabase } from '../testing/createTestDatabase';
import {
  ACTIVE_MONTHLY,
  activeStore,
  APP_ID,
  PAST_DATE,
  PURCHASE,
  TEAM_ID,
} from '../testing/fixtures';
import { assertApiError, assertVerified, fetchChallenge, postVerify } from '../testing/http';
import { startTestServer } from '../testing/startTestServer';
import { createAppAttestVerifier } from './createAppAttestVerifier';

async function createFixture(context: TestContext, deviceOptions?: DeviceOptions) {
  const { url: databaseUrl, pool } = await createTestDatabase(context);
  await migrateDatabase(databaseUrl);
  const device = await createAppAttestDevice(deviceOptions);
  setAppAttestRootCertificate(device.rootCertificatePem);
  const appAttest = createAppAttestVerifier(pool, `${TEAM_ID}.${APP_ID}`);
  const { url } = await startTestServer(context, {
    verifiers: { appAttest, appStore: activeStore },
  });
  return {
    url,
    pool,
    attestKey: async () => device.attestKey(await fetchChallenge(url)),
    generateAssertion: async (signCount: number) =>
      device.generateAssertion(await fetchChallenge(url), signCount),
    postAttestation: (attestation: Attestation, overrides?: Partial<Purchase>) =>
      postVerify(url, { ...PURCHASE, ...overrides, attestation }),
  };
}

function assertRejected(response: Response, expectedMessage: RegExp): Promise<void> {
  return assertApiError(response, 403, 'invalidAttestation', expectedMessage);
}

it('accepts an attested key and its later assertions', async (context) => {
  const { attestKey, generateAssertion, postAttestation } = await createFixture(context);

  await assertVerified(await postAttestation(await attestKey()), ACTIVE_MONTHLY);
  await assertVerified(await postAttestation(await generateAssertion(1)), ACTIVE_MONTHLY);
  await assertVerified(await postAttestation(await generateAssertion(5)), ACTIVE_MONTHLY);
});

it('reports an assertion from an unregistered key with its own code', async (context) => {
  const { generateAssertion, postAttestation } = await createFixture(context);

  const response = await postAttestation(await generateAssertion(1));

  await assertApiError(response, 403, 'unknownAttestationKey');
});

it('rejects a reused challenge', async (context) => {
  const { attestKey, postAttestation } = await createFixture(context);
  const attestation = await attestKey();
  await postAttestation(attestation);

  await assertRejected(await postAttestation(attestation), /challenge/);
});

it('accepts exactly one of 20 concurrent requests with one challenge', async (context) => {
  const { attestKey, postAttestation } = await createFixture(context);
  const attestation = await attestKey();

  const responses = await Promise.all(range(20).map(() => postAttestation(attestation)));

  assert.deepEqual(
    countBy(responses, ({ status }) => status),
    { 200: 1, 403: 19 },
  );
});

for (const [age, expectedStatus] of Object.entries({ '4 minutes': 200, '5 minutes': 403 })) {
  it(`answers ${expectedStatus} to a challenge that is ${age} old`, async (context) => {
    const { pool, attestKey, postAttestation } = await createFixture(context);
    const attestation = await attestKey();

    await pool.query('UPDATE attestation_challenges SET expires_at = expires_at - $1::interval', [
      age,
    ]);

    assert.equal((await postAttestation(attestation)).status, expectedStatus);
  });
}

it('deletes expired challenges when it issues one', async (context) => {
  const { url, pool } = await createFixture(context);
  await pool.query("INSERT INTO attestation_challenges VALUES ('expired', $1)", [PAST_DATE]);

  const challenge = await fetchChallenge(url);

  const { rows } = await pool.query('SELECT challenge FROM attestation_challenges');
  assert.deepEqual(rows, [{ challenge }]);
});

for (const signCount of [4, 5]) {
  it(`rejects signCount ${signCount} after signCount 5`, async (context) => {
    const { attestKey, generateAssertion, postAttestation } = await createFixture(context);
    await postAttestation(await attestKey());
    await postAttestation(await generateAssertion(5));

    await assertRejected(await postAttestation(await generateAssertion(signCount)), /signCount/);
  });
}

it('accepts exactly one of 20 concurrent assertions with one signCount', async (context) => {
  const { attestKey, generateAssertion, postAttestation } = await createFixture(context);
  await postAttestation(await attestKey());
  const assertions = await Promise.all(range(20).map(() => generateAssertion(1)));

  const responses = await Promise.all(assertions.map((assertion) => postAttestation(assertion)));

  assert.deepEqual(
    countBy(responses, ({ status }) => status),
    { 200: 1, 403: 19 },
  );
});

it('keeps the signCount of a key that is attested again', async (context) => {
  const { attestKey, generateAssertion, postAttestation } = await createFixture(context);
  await postAttestation(await attestKey());
  await postAttestation(await generateAssertion(5));

  await postAttestation(await attestKey());

  await assertRejected(await postAttestation(await generateAssertion(5)), /signCount/);
});

for (const overrides of [{ productId: PRODUCT_IDS.lifetime }, { purchaseToken: 'other' }]) {
  it(`rejects both token kinds for another ${Object.keys(overrides)}`, async (context) => {
    const { attestKey, generateAssertion, postAttestation } = await createFixture(context);
    await postAttestation(await attestKey());

    await assertRejected(await postAttestation(await attestKey(), overrides), /nonce_mismatch/);
    await assertRejected(await postAttestation(await generateAssertion(1), overrides), /signature/);
  });
}

it('rejects a key of another app', async (context) => {
  const { attestKey, postAttestation } = await createFixture(context, {
    appId: `${TEAM_ID}.app.other`,
  });

  await assertRejected(await postAttestation(await attestKey()), /rpId_mismatch/);
});

it('rejects a key with an expired certificate', async (context) => {
  const { attestKey, postAttestation } = await createFixture(context, {
    certificateExpiresAt: PAST_DATE,
  });

  await assertRejected(await postAttestation(await attestKey()), /credCert_verify_failure/);
});

const MALFORMED_TOKENS = {
  'invalid base64': '!',
  'CBOR null': '9g==',
  'a truncated CBOR array': 'mv////8=',
  'a truncated CBOR byte string': 'Wn////8=',
};

for (const [name, token] of Object.entries(MALFORMED_TOKENS)) {
  it(`rejects ${name} as either token kind`, async (context) => {
    const { attestKey, generateAssertion, postAttestation } = await createFixture(context);
    await postAttestation(await attestKey());

    for (const attestation of [await attestKey(), await generateAssertion(1)]) {
      await assertRejected(await postAttestation({ ...attestation, token }), /parsing|malformed/);
    }
  });
}

it('answers 503 on both routes when a query fails', async (context) => {
  const { url, pool, attestKey, postAttestation } = await createFixture(context);
  const attestation = await attestKey();

  await pool.query('DROP TABLE attestation_challenges');

  await assertApiError(await postAttestation(attestation), 503, 'unavailable');
  assert.equal((await fetch(`${url}/attestation/challenge`, { method: 'POST' })).status, 503);
});
