import { Buffer } from 'buffer';

import { BANNER_READ_LIMITS } from '@/config/scan';
import { createClues } from '@/scanner/clues';

import { type BannerProtocol, createBanner } from './BannerProtocol';

/** IAC, then a subnegotiation, an option negotiation or a one-byte command (RFC 854). */
const TELNET_COMMAND = /\xff(\xfa.*?(\xff\xf0|$)|[\xfb-\xfe].?|.?)/gs;
const ANSI_ESCAPE_SEQUENCE = /\x1b\[[\d;?]*[a-z]?/gi;

/** A line with a letter or digit that ends in a line break or a prompt, and so is not truncated. */
const COMPLETE_TEXT_LINE = /[a-z\d].*([\r\n]|[:>#$] ?$)/i;

function findFirstTextLine(received: Uint8Array): string | undefined {
  const latin1Text = Buffer.from(received).toString('latin1').replace(TELNET_COMMAND, '');
  const text = Buffer.from(latin1Text, 'latin1').toString('utf8').replace(ANSI_ESCAPE_SEQUENCE, '');
  return text.match(/[^\r\n]+[\r\n]?/g)?.find((line) => COMPLETE_TEXT_LINE.test(line));
}

export const telnetProtocol: BannerProtocol = {
  createReadOptions: () => ({
    ...BANNER_READ_LIMITS,
    isComplete: (received) => findFirstTextLine(received) !== undefined,
  }),

  parseBanner: (received) =>
    createBanner(createClues('telnet', { software: findFirstTextLine(received) })),
};
