import fc from 'fast-check';

import { canonicalizeClues } from '@/scanner/clues';
import {
  assertToleratesCorruption,
  formatClues,
  PROPERTY_OPTIONS,
} from '@/scanner/testing/clueAssertions';
import { buildDnsResponse, buildMdnsRecords, CAST_SERVICE } from '@/scanner/testing/packets';

import { decodeDnsResponse } from './dns';
import { MdnsRecordSet } from './mdns';

const HOST_IP = '192.0.2.41';
const CAST_RECORDS = buildMdnsRecords(HOST_IP, 'Chromecast', [CAST_SERVICE]);

/** Collects the clues after each packet, as the scanner does. */
function collectClues(payloads) {
  const records = new MdnsRecordSet();
  const hostClues = payloads.flatMap((payload) => {
    records.addRecords(decodeDnsResponse(payload)?.records ?? []);
    return records.listHostClues((ip) => ip === HOST_IP);
  });
  return canonicalizeClues(hostClues.flatMap(({ clues }) => clues));
}

it('gives the same clues for records in one packet and in any sequence of packets', () => {
  const expected = collectClues([buildDnsResponse(CAST_RECORDS)]);
  const payloads = CAST_RECORDS.map((record) => buildDnsResponse([record]));

  fc.assert(
    fc.property(fc.shuffledSubarray(payloads, { minLength: payloads.length }), (permutation) => {
      expect(collectClues(permutation)).toEqual(expected);
    }),
    PROPERTY_OPTIONS,
  );
});

it('asks only for the record that a reply omitted', () => {
  const records = new MdnsRecordSet();

  records.addRecords(CAST_RECORDS.filter(({ type }) => type !== 'TXT'));

  expect(records.listUnansweredQuestions()).toEqual([
    { type: 'TXT', name: 'Chromecast-4f1c2d3e._googlecast._tcp.local' },
  ]);
});

it('keeps dots in an instance name and equals signs in a TXT value', () => {
  const service = {
    instanceName: 'TV 2.0',
    serviceType: '_airplay._tcp',
    port: 7000,
    txt: { model: 'a=b' },
  };

  const clues = collectClues([buildDnsResponse(buildMdnsRecords(HOST_IP, 'tv', [service]))]);

  expect(formatClues(clues)).toEqual(expect.arrayContaining(['friendlyName=TV 2.0', 'model=a=b']));
});

it('reads a _device-info TXT record that has no SRV record', () => {
  const service = { instanceName: 'Study', serviceType: '_smb._tcp', port: 445, txt: {} };
  const deviceInfo = {
    type: 'TXT',
    name: 'Study._device-info._tcp.local',
    data: ['model=Mac14,2'],
  };

  const clues = collectClues([
    buildDnsResponse([...buildMdnsRecords(HOST_IP, 'mac', [service]), deviceInfo]),
  ]);

  expect(formatClues(clues)).toContain('model=Mac14,2');
});

it('tolerates corrupt responses', () => {
  assertToleratesCorruption(buildDnsResponse(CAST_RECORDS), (payload) => collectClues([payload]));
});
