import { assertToleratesCorruption } from '@/scanner/testing/clueAssertions';

import { sshProtocol } from './ssh';

it.each([
  ['SSH-2.0-OpenSSH_9.2p1 Debian-2\r\n', 'SSH-2.0-OpenSSH_9.2p1 Debian-2'],
  ['Authorized use only\nSSH-1.99-Cisco-1.25\n\x00\x00\x01', 'SSH-1.99-Cisco-1.25'],
  ['SSH-1.9', null],
])('parses %j as the banner %j', (text, expected) => {
  expect(sshProtocol.parseBanner(Buffer.from(text)).banner).toBe(expected);
});

it('tolerates corrupt banners', () => {
  const banner = Buffer.from('SSH-2.0-dropbear_2022.83\r\n');

  assertToleratesCorruption(banner, (payload) => sshProtocol.parseBanner(payload).clues);
});
