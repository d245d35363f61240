import { buildClues, buildServiceClues } from '@dev/sample/buildClues';

import { identifyDevice } from './identifyDevice';
import { buildInput } from './testing/buildInput';

it.each([
  ['iPad13,1', 'iPad Air'],
  ['AudioAccessory5,1', 'HomePod mini'],
  ['AppleTV11,1', 'Apple TV 4K'],
  ['Mac14,2', 'MacBook Air'],
  ['MacBookPro18,3', 'MacBook Pro'],
  ['iPhone99,1', 'iPhone'],
  ['J305AP', null],
])('reads the Apple code %s as %s', (code, expectedModel) => {
  const clues = buildServiceClues('_airplay._tcp', { model: code });

  expect(identifyDevice(buildInput(clues))).toMatchObject({ maker: 'Apple', model: expectedModel });
});

it('adds the manufacturer to a model that omits it', () => {
  const clues = buildClues('upnp', { manufacturer: 'Synology Inc.', model: 'DS220+' });

  expect(identifyDevice(buildInput(clues))).toMatchObject({
    maker: 'Synology',
    model: 'Synology DS220+',
  });
});

it('prefers the Cast model to the code name in the UPnP description', () => {
  const clues = [
    ...buildClues('upnp', { manufacturer: 'Google Inc.', model: 'Eureka Dongle' }),
    ...buildServiceClues('_googlecast._tcp', { model: 'Chromecast' }),
  ];

  expect(identifyDevice(buildInput(clues))).toMatchObject({
    deviceType: 'tv',
    maker: 'Google',
    model: 'Chromecast',
  });
});

it('takes neither maker nor model from a media server program', () => {
  const clues = buildClues('upnp', { manufacturer: 'Plex, Inc.', model: 'Plex Media Server' });

  expect(identifyDevice(buildInput(clues))).toMatchObject({ maker: null, model: null });
});

it('ignores placeholder values', () => {
  const clues = buildClues('upnp', { manufacturer: 'Unknown', model: '1.0' });

  expect(identifyDevice(buildInput(clues))).toMatchObject({ maker: null, model: null });
});

it('keeps the announced model of an unknown type', () => {
  const clues = buildClues('upnp', { model: 'ZX-200' });

  expect(identifyDevice(buildInput(clues))).toMatchObject({
    deviceType: 'unknown',
    model: 'ZX-200',
  });
});

it('takes Apple as the maker from a service that only Apple devices offer', () => {
  expect(identifyDevice(buildInput(buildServiceClues('_companion-link._tcp'))).maker).toBe('Apple');
});

it('falls back to the MAC vendor as the maker', () => {
  expect(identifyDevice(buildInput(buildClues('oui', { vendor: 'Dell' }))).maker).toBe('Dell');
});

it('does not take the vendor of a network adapter as the maker', () => {
  expect(identifyDevice(buildInput(buildClues('oui', { vendor: 'Intel' }))).maker).toBeNull();
});
