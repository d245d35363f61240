export const SCAN_PORTS = [
  22, 23, 53, 80, 139, 443, 445, 554, 1883, 3389, 5000, 8080, 8443, 9100,
] as const;

export type ScanPort = (typeof SCAN_PORTS)[number];

export const MAX_TCP_CONNECTIONS = 32;
export const CONNECT_TIMEOUT_MS = 500;
export const PROGRESS_INTERVAL_MS = 100;

/** Delay between the first requests to consecutive addresses. */
export const SWEEP_INTERVAL_MS = 2;
/** Longer than 1 s, the minimum interval between two ARP requests for one address. */
export const SWEEP_REPEAT_DELAY_MS = 1100;
/** Linux and Android report a failed ARP resolution about 3.1 s after the first packet. */
export const ARP_TIMEOUT_MS = 3200;
export const PING_TIMEOUT_MS = 5000;

/** For a UDP request to a present host. Its attempts last no longer than a filtered port's two. */
export const UDP_ATTEMPT_COUNT = 3;
export const UDP_REPLY_TIMEOUT_MS = 330;

export const BANNER_READ_LIMITS = { maxBytes: 1024, timeoutMs: 1500 };
export const PAGE_READ_LIMITS = { maxBytes: 16 * 1024, timeoutMs: 2500 };
export const DESCRIPTION_READ_LIMITS = { maxBytes: 64 * 1024, timeoutMs: 2500 };

/** The largest mDNS packet (RFC 6762, section 17). */
export const MAX_DATAGRAM_BYTES = 9000;
export const MAX_TEXT_LENGTH = 128;
/** For each host, source and kind. */
export const MAX_CLUES_PER_KIND = 32;
