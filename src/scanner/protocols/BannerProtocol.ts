import type { Clue } from '@/types/clue';
import type { HttpSummary } from '@/types/probe';
import type { TcpReadOptions } from '@/types/sockets';

export interface ParsedBanner {
  banner: string | null;
  http: HttpSummary | null;
  clues: Clue[];
}

/** How the scanner reads an open TCP port. */
export interface BannerProtocol {
  createReadOptions(ip: string, port: number): TcpReadOptions;
  /** Accepts any bytes, including none. */
  parseBanner(received: Uint8Array): ParsedBanner;
}

export const EMPTY_BANNER: ParsedBanner = { banner: null, http: null, clues: [] };

/** A port's banner is the value of its `software` clue. */
export function createBanner(clues: Clue[], http: HttpSummary | null = null): ParsedBanner {
  return { banner: clues.find(({ kind }) => kind === 'software')?.value ?? null, http, clues };
}
