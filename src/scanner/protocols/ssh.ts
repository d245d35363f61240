import { Buffer } from 'buffer';

import { BANNER_READ_LIMITS } from '@/config/scan';
import { createClues } from '@/scanner/clues';

import { type BannerProtocol, createBanner } from './BannerProtocol';

/** Other lines can precede the version line (RFC 4253, section 4.2). */
const VERSION_LINE = /^(SSH-\d[^\r\n]*)[\r\n]/m;

function findVersionLine(received: Uint8Array): string | undefined {
  return VERSION_LINE.exec(Buffer.from(received).toString('utf8'))?.[1];
}

export const sshProtocol: BannerProtocol = {
  createReadOptions: () => ({
    ...BANNER_READ_LIMITS,
    isComplete: (received) => findVersionLine(received) !== undefined,
  }),

  parseBanner: (received) =>
    createBanner(createClues('ssh', { software: findVersionLine(received) })),
};
