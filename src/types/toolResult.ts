import { z } from 'zod';

import type { ConnectionType } from './wifi';

const speedSampleSchema = z.object({ elapsedMs: z.number(), mbps: z.number() });

const speedPayloadSchema = z.object({
  downMbps: z.number(),
  upMbps: z.number(),
  latencyMs: z.number(),
  server: z.string(),
  downSamples: z.array(speedSampleSchema),
  upSamples: z.array(speedSampleSchema),
});

/** A round-trip time in milliseconds. An `untimed` reply had to open a connection first. */
const pingSampleSchema = z.union([z.number(), z.enum(['lost', 'untimed'])]);

const pingSeriesSchema = z.object({
  samples: z.int(),
  lossPct: z.number(),
  /** Null with fewer than two timed replies. */
  jitterMs: z.number().nullable(),
  /** The median. Null without a timed reply. */
  latencyMs: z.number().nullable(),
  pings: z.array(pingSampleSchema),
});

const unmeasuredReasonSchema = z.enum(['noReply', 'noGateway', 'permissionDenied']);

/** The top-level figures are those of the API's ping route. */
const stabilityPayloadSchema = pingSeriesSchema.extend({
  server: z.string(),
  gateway: z.union([pingSeriesSchema, unmeasuredReasonSchema]),
});

const wifiDetailsSchema = z.object({
  ssid: z.string().nullable(),
  bssid: z.string().nullable(),
  rssiDbm: z.number().nullable(),
  frequencyMhz: z.number().nullable(),
  linkSpeedMbps: z.number().nullable(),
  hasLocationAccess: z.boolean(),
});

export const WIFI_BANDS = ['2.4', '5', '6'] as const;

const wifiChannelSchema = z.object({ band: z.enum(WIFI_BANDS), number: z.int() });

const accessPointSchema = z.object({
  ssid: z.string().nullable(),
  bssid: z.string(),
  rssiDbm: z.number(),
  channel: wifiChannelSchema,
  centerFrequencyMhz: z.number(),
  channelWidthMhz: z.number(),
  /** `own` is another band, mesh node or guest network of the connected access point. */
  relation: z.enum(['connected', 'own', 'other']),
});

const channelSurveySchema = z.object({
  /** Strongest first. */
  accessPoints: z.array(accessPointSchema),
  currentChannel: wifiChannelSchema.nullable(),
  /** When the system last received one of `accessPoints`. */
  observedAt: z.number(),
});

export const toolMeasurementSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('speed'), payload: speedPayloadSchema }),
  z.object({ kind: z.literal('stability'), payload: stabilityPayloadSchema }),
  z.object({ kind: z.literal('channels'), payload: channelSurveySchema }),
  z.object({ kind: z.literal('wifiInfo'), payload: wifiDetailsSchema }),
]);

export type SpeedSample = z.infer<typeof speedSampleSchema>;
export type SpeedPayload = z.infer<typeof speedPayloadSchema>;
export type PingSample = z.infer<typeof pingSampleSchema>;
export type PingSeries = z.infer<typeof pingSeriesSchema>;
export type UnmeasuredReason = z.infer<typeof unmeasuredReasonSchema>;
export type StabilityPayload = z.infer<typeof stabilityPayloadSchema>;
export type WifiDetails = z.infer<typeof wifiDetailsSchema>;
export type WifiBand = (typeof WIFI_BANDS)[number];
export type WifiChannel = z.infer<typeof wifiChannelSchema>;
export type AccessPoint = z.infer<typeof accessPointSchema>;
export type ChannelSurvey = z.infer<typeof channelSurveySchema>;
export type ToolMeasurement = z.infer<typeof toolMeasurementSchema>;
export type ToolKind = ToolMeasurement['kind'];

export type ToolResult = ToolMeasurement & {
  id: string;
  /** Null on mobile data, and on a Wi-Fi that was never scanned. */
  networkId: string | null;
  /** The saved network's present name, or else the SSID at the time of the measurement. */
  networkName: string | null;
  at: number;
  connectionType: ConnectionType;
};
