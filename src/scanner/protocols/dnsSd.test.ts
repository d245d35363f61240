import fc from 'fast-check';

import BONJOUR_SERVICE_TYPES from '@/config/bonjourServiceTypes.json';
import { formatClues, PROPERTY_OPTIONS } from '@/scanner/testing/clueAssertions';
import { CAST_SERVICE } from '@/scanner/testing/packets';

import { extractServiceClues } from './dnsSd';

const MAC = '00:11:32:00:00:0a';

function buildService(overrides) {
  return { instanceName: 'Kitchen', hostname: null, port: 80, txt: {}, ...overrides };
}

it.each([
  [
    '_airplay._tcp',
    { txt: { model: 'AppleTV11,1', deviceid: MAC, pk: 'AB12CD34', gid: '11112222' } },
    ['friendlyName=Kitchen', 'model=AppleTV11,1', `stableId=${MAC}`, 'stableId=ab12cd34'],
  ],
  [
    '_raop._tcp',
    { instanceName: '00113200000A@Kitchen', txt: { am: 'AudioAccessory5,1' } },
    ['friendlyName=Kitchen', 'model=AudioAccessory5,1'],
  ],
  [
    '_companion-link._tcp',
    { txt: { rpMd: 'iPad13,1', rpMRtID: 'AB12CD34', rpBA: MAC, rpHI: '11112222' } },
    ['friendlyName=Kitchen', 'model=iPad13,1', 'stableId=ab12cd34'],
  ],
  [
    '_hap._tcp',
    { txt: { md: 'Eve', ci: '7', id: MAC } },
    ['model=Eve', 'category=7', `stableId=${MAC}`],
  ],
  [
    '_ipp._tcp',
    { txt: { usb_MFG: 'HP', usb_MDL: 'M404dn', UUID: 'AB12CD34' } },
    ['model=M404dn', 'manufacturer=HP', 'stableId=ab12cd34'],
  ],
  [
    '_hue._tcp',
    { txt: { modelid: 'BSB002', bridgeid: 'AB12CD34' } },
    ['model=BSB002', 'stableId=ab12cd34'],
  ],
  [
    '_esphomelib._tcp',
    { txt: { friendly_name: 'Plug', mac: '00113200000a' } },
    ['friendlyName=Plug', `macAddress=${MAC}`],
  ],
  ['_workstation._tcp', { instanceName: `nas [${MAC}]` }, [`macAddress=${MAC}`]],
  [
    '_http._tcp',
    { txt: { vendor: 'Synology', mac_address: `${MAC}|invalid` } },
    ['friendlyName=Kitchen', 'manufacturer=Synology', `macAddress=${MAC}`],
  ],
  ['_http._tcp', { txt: { path: '/' } }, []],
])('reads %s with %j', (serviceType, fields, expected) => {
  const clues = extractServiceClues(buildService({ serviceType, ...fields }));

  expect(formatClues(clues)).toEqual([`service=${serviceType}`, ...expected]);
});

it('takes no name or identifier from a Cast speaker group', () => {
  const clues = extractServiceClues(buildService({ ...CAST_SERVICE, port: 32187 }));

  expect(formatClues(clues)).toEqual(['service=_googlecast._tcp']);
});

it('takes no clue from a printer that a computer shares', () => {
  const service = buildService({
    serviceType: '_ipp._tcp',
    instanceName: 'LaserJet @ study-pc',
    txt: { ty: 'LaserJet' },
  });

  expect(extractServiceClues(service)).toEqual([]);
});

it('returns no empty value or control character for arbitrary text', () => {
  const text = fc.string({ unit: 'binary-ascii' });
  const services = fc.record({
    serviceType: fc.constantFrom(...BONJOUR_SERVICE_TYPES),
    instanceName: text,
    hostname: fc.option(text),
    port: fc.constant(8009),
    txt: fc.dictionary(fc.constantFrom('fn', 'id', 'MODEL', 'mac', 'ty', '__proto__'), text),
  });

  fc.assert(
    fc.property(services, (service) => {
      for (const { value } of extractServiceClues(service)) expect(value).toMatch(/^\P{Cc}+$/u);
    }),
    PROPERTY_OPTIONS,
  );
});
