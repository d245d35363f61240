import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { it } from 'node:test';

import { createProductionEnvironment } from '../testing/createProductionEnvironment';
import { parseEnvironment } from './parseEnvironment';
import { productionConfigSchema } from './productionConfig';

const INVALID_VALUES = [
  ['PORT', '70000'],
  ['TRUST_PROXY', 'true'],
  ['SPEED_BYTES_PER_HOUR', '2GB'],
  ['VERIFY_REQUESTS_PER_HOUR', '0'],
  ['DATABASE_URL', 'mysql://localhost/netroster'],
  ['APP_ID', ''],
  ['APPLE_APP_ID', 'app.netroster'],
  ['APPLE_PRIVATE_KEY_FILE', 'missing.p8'],
  ['APPLE_ROOT_CERTIFICATE_FILES', __filename],
  ['GOOGLE_SERVICE_ACCOUNT_FILE', __filename],
] as const;

for (const [name, value] of INVALID_VALUES) {
  it(`reports only ${name} when its value is invalid`, async (context) => {
    const environment = { ...(await createProductionEnvironment(context)), [name]: value };

    assert.throws(() => parseEnvironment(productionConfigSchema, environment), {
      message: new RegExp(`^Invalid configuration\n  ${name}: .+$`),
    });
  });
}

it('lists every variable in .env.example', () => {
  const example = readFileSync(path.join(__dirname, '../../.env.example'), 'utf8');

  const names = example.match(/\b[A-Z_]+(?==)/g);

  assert.deepEqual(new Set(names), new Set(Object.keys(productionConfigSchema.shape)));
});
