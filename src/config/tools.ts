import { MAX_DOWNLOAD_BYTES, MAX_UPLOAD_BYTES } from '@/types/api';

export const LATENCY_PING_COUNT = 9;
export const TRANSFER_DURATION_MS = 8000;
export const SPEED_PROGRESS_INTERVAL_MS = 333;

/** One entry a stream. Unequal durations keep the streams from idling between requests together. */
export const STREAM_REQUEST_DURATIONS_MS = [800, 930, 1070, 1200];

export const TRANSFER_LIMITS = {
  download: { maxRequestBytes: MAX_DOWNLOAD_BYTES, maxTotalBytes: 200_000_000 },
  upload: { maxRequestBytes: MAX_UPLOAD_BYTES, maxTotalBytes: 50_000_000 },
};

export const MAX_SPEED_TEST_MEGABYTES =
  (TRANSFER_LIMITS.download.maxTotalBytes + TRANSFER_LIMITS.upload.maxTotalBytes) / 1_000_000;

export const STABILITY_PING_COUNT = 60;
export const STABILITY_PING_INTERVAL_MS = 500;
export const STABILITY_PING_TIMEOUT_MS = 2000;

export const WIFI_DETAILS_POLL_INTERVAL_MS = 3000;

/** Each poll returns the scan that the previous one started. Android runs 4 in 2 minutes. */
export const CHANNELS_POLL_INTERVAL_MS = 10_000;
