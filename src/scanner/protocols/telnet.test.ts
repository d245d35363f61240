import { assertToleratesCorruption } from '@/scanner/testing/clueAssertions';

import { telnetProtocol } from './telnet';

const NEGOTIATION = "\xff\xfd\x18\xff\xfd'\xff\xfa\x18\x00xterm\xff\xf0";

it.each([
  ['', null],
  ['\x1b[2J\r\n*****\r\nGS108T Switch\r\nlogin: ', 'GS108T Switch'],
  ['switch login: ', 'switch login:'],
  ['GS108T Swi', null],
])('parses option negotiation and %j as the banner %j', (text, expected) => {
  const received = Buffer.from(NEGOTIATION + text, 'latin1');

  expect(telnetProtocol.parseBanner(received).banner).toBe(expected);
});

it('tolerates corrupt banners', () => {
  const banner = Buffer.from(`${NEGOTIATION}BusyBox v1.36\r\n`, 'latin1');

  assertToleratesCorruption(banner, (payload) => telnetProtocol.parseBanner(payload).clues);
});
