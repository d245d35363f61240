import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { TestContext } from 'node:test';

import { exportCertificateDer, exportPrivateKeyPem, issueCertificate } from './certificates';
import { APP_ID, TEAM_ID } from './fixtures';

/** Returns every required variable, with generated credentials that no store accepts. */
export async function createProductionEnvironment(context: TestContext) {
  const directory = mkdtempSync(path.join(tmpdir(), 'netroster-credentials-'));
  context.after(() => rmSync(directory, { recursive: true }));

  function writeCredential(fileName: string, content: string | Buffer): string {
    const filePath = path.join(directory, fileName);
    writeFileSync(filePath, content);
    return filePath;
  }

  const root = await issueCertificate({ isAuthority: true });
  const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const serviceAccount = {
    client_email: 'verifier@example.com',
    private_key: privateKey.export({ type: 'pkcs8', format: 'pem' }),
  };
  return {
    DATABASE_URL: 'postgres://127.0.0.1/unused',
    APP_ID,
    APPLE_TEAM_ID: TEAM_ID,
    APPLE_APP_ID: '1234567890',
    APPLE_ISSUER_ID: randomUUID(),
    APPLE_KEY_ID: 'KEY1234567',
    APPLE_PRIVATE_KEY_FILE: writeCredential('key.p8', exportPrivateKeyPem(root.keys)),
    APPLE_ROOT_CERTIFICATE_FILES: writeCredential('root.cer', exportCertificateDer(root)),
    GOOGLE_SERVICE_ACCOUNT_FILE: writeCredential('account.json', JSON.stringify(serviceAccount)),
  };
}
