import { assertToleratesCorruption, formatClues } from '@/scanner/testing/clueAssertions';
import { buildSearchResponse } from '@/scanner/testing/packets';

import { parseSearchResponse } from './ssdp';

const SENDER_IP = '192.0.2.1';
const RESPONSE = buildSearchResponse('http://192.0.2.1:5431/root.xml?id=1');

it('reads the location, server and identifier', () => {
  const { location, clues } = parseSearchResponse(RESPONSE, SENDER_IP);

  expect(location).toEqual({ port: 5431, path: '/root.xml?id=1' });
  expect(formatClues(clues)).toEqual([
    'software=Linux UPnP/1.1 MiniUPnPd/2.3',
    'stableId=aaaa1111-2222',
  ]);
});

it.each(['\n', ''])('accepts a header section that ends in %j', (terminator) => {
  const payload = Buffer.from(`HTTP/1.1 200 OK\nLocation:http://192.0.2.1${terminator}`);

  expect(parseSearchResponse(payload, SENDER_IP).location).toEqual({ port: 80, path: '/' });
});

it.each([
  'http://192.0.2.10/root.xml',
  'http://192.0.2.1.example.com/',
  'http://192.0.2.1@203.0.113.9/',
  'https://192.0.2.1/',
  'http://192.0.2.1:0/',
  'http://192.0.2.1:74636/',
  'http://192.0.2.1:09100/',
  'http://192.0.2.1/a\rHost: b',
])('rejects the location %j', (url) => {
  expect(parseSearchResponse(buildSearchResponse(url), SENDER_IP).location).toBeNull();
});

it('tolerates corrupt responses', () => {
  assertToleratesCorruption(RESPONSE, (payload) => parseSearchResponse(payload, SENDER_IP).clues);
});
