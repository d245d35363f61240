import { assertToleratesCorruption, formatClues } from '@/scanner/testing/clueAssertions';
import { buildNodeStatus } from '@/scanner/testing/packets';

import { NODE_STATUS_REQUEST, parseNodeStatus } from './netbios';

it('reads the hostname, workgroup and MAC address', () => {
  expect(formatClues(parseNodeStatus(buildNodeStatus('DESKTOP-7QK2M4P')))).toEqual([
    'hostname=DESKTOP-7QK2M4P',
    'workgroup=WORKGROUP',
    'macAddress=00:1b:21:00:00:78',
  ]);
});

it("omits Samba's all-zero MAC address", () => {
  const clues = parseNodeStatus(buildNodeStatus('NAS', '000000000000'));

  expect(formatClues(clues)).toEqual(['hostname=NAS', 'workgroup=WORKGROUP']);
});

it('omits a hostname in an OEM code page', () => {
  // "BÜRO-PC" in code page 850.
  const clues = parseNodeStatus(buildNodeStatus('B\x9aRO-PC'));

  expect(clues.map(({ kind }) => kind)).toEqual(['workgroup', 'macAddress']);
});

it('finds no clue in an echoed request', () => {
  expect(parseNodeStatus(NODE_STATUS_REQUEST)).toEqual([]);
});

it('tolerates corrupt responses', () => {
  assertToleratesCorruption(buildNodeStatus('NAS'), parseNodeStatus);
});
