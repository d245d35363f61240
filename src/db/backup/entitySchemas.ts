// `toZod` fails to compile when a schema differs from its type, so no valid backup is rejected.
import { z } from 'zod';

import type { DeviceAttributes } from '@/db/deviceRepository';
import type { NetworkAttributes } from '@/db/networkRepository';
import type { MatchMethod } from '@/types/device';
import { DEVICE_TYPES } from '@/types/identification';

/** `Intl.DateTimeFormat` throws for a time beyond this value. */
export const MAX_TIME = 8.64e15;

const timeSchema = z.number().min(-MAX_TIME).max(MAX_TIME);
const seenFields = { firstSeen: timeSchema, lastSeen: timeSchema };

export const matchMethodSchema = z.toZod<MatchMethod>()(
  z.enum(['new', 'thisPhone', 'mac', 'stableId', 'ipAndHostname', 'hostname', 'ip']),
);

export const portDetailSchema = z.object({
  port: z.number(),
  banner: z.string().nullable(),
  http: z
    .object({ statusCode: z.number(), isHtml: z.boolean(), redirectsToHttps: z.boolean() })
    .nullable(),
});

const clueSchema = z.object({
  ...seenFields,
  source: z.enum(['mdns', 'upnp', 'netbios', 'reverseDns', 'http', 'ssh', 'telnet', 'rtsp', 'oui']),
  serviceType: z.string().nullable(),
  kind: z.enum([
    'friendlyName',
    'hostname',
    'model',
    'manufacturer',
    'stableId',
    'macAddress',
    'vendor',
    'service',
    'category',
    'software',
    'pageTitle',
    'realm',
    'workgroup',
  ]),
  value: z.string(),
  isConfirmed: z.boolean(),
  isSuperseded: z.boolean().optional(),
});

const observedFields = {
  macAddress: z.string().nullable(),
  lastKnownName: z.string().nullable(),
  nameIsHistorical: z.boolean(),
  estimate: z.object({
    deviceType: z.enum(DEVICE_TYPES),
    confidence: z.enum(['high', 'medium', 'low', 'none']),
    maker: z.string().nullable(),
    model: z.string().nullable(),
  }),
  isGateway: z.boolean(),
  ip: z.ipv4(),
  ipHistory: z.array(z.object({ ...seenFields, ip: z.ipv4() })),
  clues: z.array(clueSchema),
  ports: z.array(
    portDetailSchema.extend({ state: z.enum(['open', 'closed', 'filtered', 'inconclusive']) }),
  ),
  matchMethod: matchMethodSchema,
};

export const deviceAttributesSchema = z.toZod<DeviceAttributes>()(
  z.object({
    ...observedFields,
    customName: z.string().nullable(),
    note: z.string(),
    customType: z.enum(DEVICE_TYPES).nullable(),
    confirmedState: z.object({ ...observedFields, lastSeen: timeSchema }).nullable(),
    splitFromDeviceId: z.string().optional(),
    isIdentityAnswered: z.boolean(),
    inLastCompletedScan: z.boolean(),
  }),
);

export const networkAttributesSchema = z.toZod<NetworkAttributes>()(
  z.object({
    bssid: z.string().nullable(),
    knownBssids: z.array(z.string()),
    // Router guidance opens this address as a link.
    gatewayIp: z.ipv4().nullable(),
    subnetCidr: z.cidrv4(),
    firstSeen: timeSchema,
    firstCompletedScanAt: timeSchema.nullable(),
    lastCompletedScanAt: timeSchema.nullable(),
    sharedValues: z.array(z.string()),
    isMonitored: z.boolean(),
  }),
);
