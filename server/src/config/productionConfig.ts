import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { z } from 'zod';

import { httpConfigSchema } from './httpConfig';

/** A file path whose value is the file's parsed content. */
function createFileSchema<Content>(
  description: string,
  parseContent: (content: Buffer) => Content,
) {
  return z.string().transform((filePath, context) => {
    try {
      return parseContent(readFileSync(filePath));
    } catch {
      // Neither the error nor the path is reported, because either can contain a private key.
      context.addIssue(`must be the path of a readable ${description}`);
      return z.NEVER;
    }
  });
}

function createPrivateKeySchema(keyType: 'ec' | 'rsa') {
  return z.string().refine((pem) => createPrivateKey(pem).asymmetricKeyType === keyType);
}

const serviceAccountSchema = z.object({
  client_email: z.email(),
  private_key: createPrivateKeySchema('rsa'),
});

const certificateFileSchema = createFileSchema(
  'X.509 certificate',
  (content) => new X509Certificate(content).raw,
);

export const productionConfigSchema = httpConfigSchema.extend({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
  APP_ID: z.string(),
  APPLE_TEAM_ID: z.string().length(10),
  APPLE_APP_ID: z.string().regex(/^\d+$/, 'must be an integer').transform(Number),
  APPLE_ISSUER_ID: z.guid(),
  APPLE_KEY_ID: z.string(),
  APPLE_PRIVATE_KEY_FILE: createFileSchema('.p8 private key', (content) =>
    createPrivateKeySchema('ec').parse(content.toString()),
  ),
  APPLE_ROOT_CERTIFICATE_FILES: z
    .string()
    .transform((filePaths) => filePaths.split(/\s*,\s*/))
    .pipe(z.array(certificateFileSchema)),
  GOOGLE_SERVICE_ACCOUNT_FILE: createFileSchema('service account key in JSON', (content) =>
    serviceAccountSchema.parse(JSON.parse(content.toString())),
  ),
});

export type ProductionConfig = z.infer<typeof productionConfigSchema>;
