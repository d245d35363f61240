import { assertToleratesCorruption, formatClues } from '@/scanner/testing/clueAssertions';
import { buildDnsResponse, buildPtrRecord } from '@/scanner/testing/packets';

import { encodeReverseQuery, parseReverseResponse } from './reverseDns';

const HOST_IP = '192.0.2.20';
const QUESTIONS = [{ type: 'PTR', name: '20.2.0.192.in-addr.arpa' }];

function buildResponse(hostname) {
  return buildDnsResponse([buildPtrRecord(HOST_IP, hostname)], QUESTIONS);
}

it('reads the address and the hostname without its domain', () => {
  const { ip, clues } = parseReverseResponse(buildResponse('Pixel-7.home.arpa'));

  expect([ip, ...formatClues(clues)]).toEqual([HOST_IP, 'hostname=Pixel-7']);
});

it.each(['192.0.2.20', 'PC-192-0-2-20.fritz.box', '20.2.0.192.in-addr.arpa', '*', 'unknown'])(
  'treats %j as no name',
  (hostname) => {
    expect(parseReverseResponse(buildResponse(hostname)).clues).toEqual([]);
  },
);

it('treats a response without records as an answer', () => {
  expect(parseReverseResponse(buildDnsResponse([], QUESTIONS))).toEqual({ ip: HOST_IP, clues: [] });
});

it('ignores an echoed query', () => {
  expect(parseReverseResponse(encodeReverseQuery(HOST_IP))).toBeNull();
});

it('tolerates corrupt responses', () => {
  assertToleratesCorruption(
    buildResponse('printer.lan'),
    (payload) => parseReverseResponse(payload)?.clues ?? [],
  );
});
