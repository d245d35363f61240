// Runs the production build. No request here passes attestation, and none uses Play Integrity,
// so the server contacts no store.
import assert from 'node:assert/strict';
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import { before, it, type TestContext } from 'node:test';

import { MAX_DOWNLOAD_BYTES } from '@/types/api';

import type { EnvironmentVariables } from './config/parseEnvironment';
import { createAppAttestDevice } from './testing/createAppAttestDevice';
import { createProductionEnvironment } from './testing/createProductionEnvironment';
import { createTestDatabase } from './testing/createTestDatabase';
import { PURCHASE } from './testing/fixtures';
import {
  assertApiError,
  fetchChallenge,
  openDownload,
  postVerify,
  waitUntil,
} from './testing/http';

const SERVER_DIRECTORY = path.join(__dirname, '..');
const BUILD_PATH = path.join(SERVER_DIRECTORY, 'dist/index.js');

before(() => {
  execFileSync('npm', ['run', 'build'], { cwd: SERVER_DIRECTORY, stdio: 'pipe' });
});

function spawnServer(context: TestContext, environment: EnvironmentVariables) {
  const child = spawn(process.execPath, [BUILD_PATH], { env: { ...environment, PORT: '0' } });
  context.after(() => child.kill('SIGKILL'));
  let output = '';
  for (const stream of [child.stdout, child.stderr])
    stream.on('data', (chunk) => (output += chunk));
  const exitCode = once(child, 'close').then(([code]) => code);
  return { child, exitCode, getOutput: () => output };
}

async function startServer(context: TestContext) {
  const database = await createTestDatabase(context);
  const environment = await createProductionEnvironment(context);
  const server = spawnServer(context, { ...environment, DATABASE_URL: database.url });
  await waitUntil(() => server.getOutput().endsWith('\n'));
  const url = /"url":"(.+?)"/.exec(server.getOutput())?.[1];
  assert.ok(url, server.getOutput());
  return { ...server, url, pool: database.pool };
}

it('builds from the server source and the API contract only', () => {
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${BUILD_PATH}.map`, 'utf8'));

  const otherSources = sources.filter((source) => !/^\.\.\/src\/(?!testing\/)/.test(source));

  assert.deepEqual(otherSources, ['../../src/types/api.ts']);
  assert.doesNotMatch(readFileSync(BUILD_PATH, 'utf8'), /fake|@dev\//i);
});

it('refuses to start and names every missing variable', async (context) => {
  const requiredNames = Object.keys(await createProductionEnvironment(context));

  const { exitCode, getOutput } = spawnServer(context, {});

  assert.equal(await exitCode, 1);
  assert.deepEqual(getOutput().match(/\w+(?=: is required)/g), requiredNames);
});

it('refuses to start when the database does not exist', async (context) => {
  const databaseUrl = new URL((await createTestDatabase(context)).url);
  databaseUrl.pathname = '/netroster_missing';
  const environment = await createProductionEnvironment(context);

  const server = spawnServer(context, { ...environment, DATABASE_URL: databaseUrl.href });

  assert.equal(await server.exitCode, 1);
  assert.match(server.getOutput(), /DATABASE_URL: .*netroster_missing/);
});

it("rejects an App Attest key that does not chain to Apple's root", async (context) => {
  const { url } = await startServer(context);
  const device = await createAppAttestDevice();
  const attestation = await device.attestKey(await fetchChallenge(url));

  const response = await postVerify(url, { ...PURCHASE, attestation });

  await assertApiError(response, 403, 'invalidAttestation', /intermediateCert_verify_failure/);
});

it('reconnects after the database closes its connections', async (context) => {
  const { url, pool, getOutput } = await startServer(context);
  await fetchChallenge(url);

  await pool.query(
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE application_name = current_schema() AND pid <> pg_backend_pid()`,
  );

  await waitUntil(() => getOutput().includes('An idle database connection failed'));
  assert.ok(await fetchChallenge(url));
});

it('finishes an active download after SIGTERM and exits with code 0', async (context) => {
  const { url, child, exitCode, getOutput } = await startServer(context);
  const download = await openDownload(url, MAX_DOWNLOAD_BYTES);

  child.kill('SIGTERM');

  await waitUntil(() => getOutput().includes('Shutting down'));
  await assert.rejects(fetch(`${url}/health`));
  assert.equal((await buffer(download)).length, MAX_DOWNLOAD_BYTES);
  assert.equal(await exitCode, 0);
});
