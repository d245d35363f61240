import { z } from 'zod';

import { decodeChecks } from '@/db/checkEncoding';
import { REVIEW_STATUSES } from '@/types/device';
import type { ResponseMethod } from '@/types/probe';
import type {
  ChangeKind,
  ScanFailureReason,
  ScanHint,
  ScanStatus,
  ScanTrigger,
} from '@/types/scan';
import type { ConnectionType } from '@/types/wifi';

import {
  deviceAttributesSchema,
  matchMethodSchema,
  networkAttributesSchema,
  portDetailSchema,
} from './entitySchemas';

function createJsonSchema(schema: z.ZodType, parseText: (text: string) => unknown = JSON.parse) {
  return z
    .string()
    .transform((text) => parseText(text))
    .pipe(schema);
}

// An unknown code decodes to undefined.
const checksSchema = createJsonSchema(
  z.array(
    z.object({
      ruleId: z.string(),
      outcome: z.string(),
      weight: z.number(),
      evidence: z.object({
        kind: z.string(),
        ports: z.array(z.number()).optional(),
        banner: z.string().optional(),
      }),
    }),
  ),
  decodeChecks,
);

/** The schema of each column that holds an enum or JSON, by table name and SQL expression. */
export const COLUMN_FORMATS: Record<string, Record<string, z.ZodType>> = {
  networks: { attributes: createJsonSchema(networkAttributesSchema) },
  devices: {
    review_status: z.enum(REVIEW_STATUSES),
    attributes: createJsonSchema(deviceAttributesSchema),
    // A record that links to a merged record would belong to no device.
    'primary_id IN (SELECT id FROM devices WHERE primary_id = id)': z.literal(1),
  },
  scans: {
    trigger: z.toZod<ScanTrigger>()(z.enum(['manual', 'background'])),
    status: z.toZod<ScanStatus>()(z.enum(['running', 'completed', 'cancelled', 'failed'])),
    failure_reason: z.toZod<ScanFailureReason | null>()(
      z.enum(['wifiLost', 'subnetChanged', 'appSuspended', 'noResponse', 'interrupted']).nullable(),
    ),
    hints: createJsonSchema(
      z.toZod<ScanHint[]>()(
        z.array(z.enum(['rangeCapped', 'possibleIsolation', 'portsIntercepted', 'vpnActive'])),
      ),
    ),
    network_checks: checksSchema,
  },
  observations: {
    response_method: z.toZod<ResponseMethod>()(
      z.enum(['ping', 'mdns', 'netbios', 'ssdp', 'tcp', 'self']),
    ),
    match_method: matchMethodSchema,
    port_details: createJsonSchema(z.array(portDetailSchema)),
    checks: checksSchema,
  },
  change_events: {
    kind: z.toZod<ChangeKind>()(
      z.enum(['added', 'missing', 'renamed', 'ipChanged', 'portOpened', 'portClosed']),
    ),
  },
  // toolResultRepository omits an unreadable payload, so one must not block a restore.
  tool_results: {
    connection_type: z.toZod<ConnectionType>()(z.enum(['wifi', 'cellular', 'other', 'none'])),
  },
};
