import { BANNER_READ_LIMITS } from '@/config/scan';
import { createClues } from '@/scanner/clues';

import { type BannerProtocol, createBanner } from './BannerProtocol';
import { encodeRequest, parseHttpResponse } from './httpMessage';

export const rtspProtocol: BannerProtocol = {
  createReadOptions: (ip, port) => ({
    ...BANNER_READ_LIMITS,
    request: encodeRequest([`OPTIONS rtsp://${ip}:${port}/ RTSP/1.0`, 'CSeq: 1']),
    isComplete: (received) => parseHttpResponse(received) !== null,
  }),

  parseBanner(received) {
    const software = parseHttpResponse(received)?.headers.get('server');
    return createBanner(createClues('rtsp', { software }));
  },
};
