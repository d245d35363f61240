import { assertToleratesCorruption } from '@/scanner/testing/clueAssertions';

import { rtspProtocol } from './rtsp';

const RESPONSE = Buffer.from('RTSP/1.0 200 OK\r\nCSeq: 1\r\nServer: GStreamer RTSP server\r\n\r\n');

it('reads the Server header as the banner', () => {
  expect(rtspProtocol.parseBanner(RESPONSE)).toMatchObject({
    banner: 'GStreamer RTSP server',
    http: null,
  });
});

it('tolerates corrupt responses', () => {
  assertToleratesCorruption(RESPONSE, (payload) => rtspProtocol.parseBanner(payload).clues);
});
