import { z } from 'zod';

const positiveIntegerSchema = z.coerce.number().int().positive();

const proxyAddressSchema = z.union([
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
]);

// Express also accepts `true`, which lets any client choose its address with X-Forwarded-For.
const trustProxySchema = z
  .string()
  .transform((value) => (/^\d+$/.test(value) ? Number(value) : value.split(/\s*,\s*/)))
  .refine(
    (value) => typeof value === 'number' || z.array(proxyAddressSchema).safeParse(value).success,
    'must be a hop count or a comma-separated list of proxy addresses and subnets',
  );

/** The settings that have defaults. */
export const httpConfigSchema = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  TRUST_PROXY: trustProxySchema.default(0),
  SPEED_REQUESTS_PER_HOUR: positiveIntegerSchema.default(3000),
  // One speed test transfers at most 250 MB.
  SPEED_BYTES_PER_HOUR: positiveIntegerSchema.default(2_000_000_000),
  SPEED_DAILY_BYTE_BUDGET: positiveIntegerSchema.default(200_000_000_000),
  VERIFY_REQUESTS_PER_HOUR: positiveIntegerSchema.default(120),
  // Shorter than the app's 8 s request timeout, so the app receives the 503.
  VERIFY_TIMEOUT_MS: positiveIntegerSchema.max(60_000).default(6000),
});

export type HttpConfig = z.infer<typeof httpConfigSchema>;
