import fc from 'fast-check';

import { buildClue } from '@dev/fakes/buildHost';
import { buildClues, buildServiceClues } from '@dev/sample/buildClues';

import { identifyDevice } from './identifyDevice';
import { buildInput } from './testing/buildInput';

const PRINT_QUEUE = buildServiceClues('_ipp._tcp', {
  manufacturer: 'HP',
  model: 'HP LaserJet Pro M404dn',
});

describe('confidence', () => {
  it('is none, with no evidence, for a host without clues', () => {
    expect(identifyDevice(buildInput([], { openPorts: [22, 80, 443] }))).toEqual({
      deviceType: 'unknown',
      confidence: 'none',
      maker: null,
      model: null,
      evidence: [],
    });
  });

  it('is low for a host that only offers RTSP', () => {
    const clues = buildClues('rtsp', { software: 'GStreamer RTSP server' });

    expect(identifyDevice(buildInput(clues, { openPorts: [554] }))).toMatchObject({
      deviceType: 'camera',
      confidence: 'low',
      evidence: [{ kind: 'port', port: 554 }],
    });
  });

  it('stays medium when three sources repeat one name', () => {
    const clues = [
      buildClue('mdns', 'hostname', 'diskstation'),
      buildClue('netbios', 'hostname', 'DISKSTATION'),
      buildClue('reverseDns', 'hostname', 'diskstation'),
    ];

    expect(identifyDevice(buildInput(clues))).toMatchObject({
      confidence: 'medium',
      evidence: [{ kind: 'clue', clue: clues[0] }],
    });
  });

  it('is high for an announced model', () => {
    expect(identifyDevice(buildInput(PRINT_QUEUE))).toMatchObject({
      deviceType: 'printer',
      confidence: 'high',
      maker: 'HP',
      model: 'HP LaserJet Pro M404dn',
    });
  });

  it('is none when equally strong clues conflict', () => {
    const clues = [
      buildClue('mdns', 'hostname', 'iPhone'),
      buildClue('reverseDns', 'hostname', 'XboxOne'),
    ];

    expect(identifyDevice(buildInput(clues))).toMatchObject({
      deviceType: 'unknown',
      confidence: 'none',
      maker: null,
    });
  });

  it('is none exactly when the type is unknown and there is no evidence', () => {
    const clue = fc
      .tuple(
        fc.constantFrom('hostname', 'model', 'manufacturer', 'category', 'pageTitle'),
        fc.oneof(fc.string(), fc.constantFrom('iPad', 'nas', '17', 'Sonos', 'constructor')),
      )
      .map(([kind, value]) => buildClue('upnp', kind, value));

    fc.assert(
      fc.property(fc.array(clue), (clues) => {
        const { deviceType, confidence, evidence } = identifyDevice(buildInput(clues));

        expect(confidence === 'none').toBe(deviceType === 'unknown');
        expect(evidence.length === 0).toBe(deviceType === 'unknown');
      }),
      { seed: 1 },
    );
  });
});

describe('evidence', () => {
  it('lists the strongest first', () => {
    const hostname = buildClue('reverseDns', 'hostname', 'HP00001E');
    const model = buildClue('upnp', 'model', 'HP LaserJet Pro M404dn');

    const { evidence } = identifyDevice(buildInput([hostname, model], { openPorts: [80, 9100] }));

    expect(evidence).toEqual([
      { kind: 'clue', clue: model },
      { kind: 'clue', clue: hostname },
      { kind: 'port', port: 9100 },
    ]);
  });

  it('uses only the newest value from a source', () => {
    const clues = buildClues('reverseDns', { hostname: ['study-laptop', 'Pixel-7'] });

    expect(identifyDevice(buildInput(clues))).toMatchObject({
      deviceType: 'computer',
      maker: null,
    });
  });

  it.each([[[22, 9100]], [[445, 554]]])('draws no type from open ports %j', (openPorts) => {
    expect(identifyDevice(buildInput([], { openPorts })).deviceType).toBe('unknown');
  });
});

describe('network roles', () => {
  it('identifies the gateway as a router regardless of its vendor', () => {
    const input = buildInput(buildClues('oui', { vendor: 'Synology' }), { isGateway: true });

    expect(identifyDevice(input)).toMatchObject({
      deviceType: 'router',
      confidence: 'high',
      evidence: [{ kind: 'gateway' }],
    });
  });

  it('identifies this phone without clues', () => {
    expect(identifyDevice(buildInput([], { isThisPhone: true }))).toMatchObject({
      deviceType: 'phone',
      evidence: [{ kind: 'thisPhone' }],
    });
  });
});

describe('shared printers', () => {
  it('identifies the computer that shares a printer', () => {
    const clues = [...PRINT_QUEUE, ...buildServiceClues('_airplay._tcp', { model: 'Macmini9,1' })];

    expect(identifyDevice(buildInput(clues))).toMatchObject({
      deviceType: 'computer',
      maker: 'Apple',
      model: 'Mac mini',
    });
  });

  it('does not give the gateway the model of its USB printer', () => {
    expect(identifyDevice(buildInput(PRINT_QUEUE, { isGateway: true })).model).toBeNull();
  });
});

describe('imitated Apple models', () => {
  it.each(['Xserve', 'MacSamba', 'RackMac', 'TimeCapsule8,119', 'MacPro7,1@ECOLOR=226,226,224'])(
    'ignores a file server that announces %s',
    (model) => {
      const clues = buildServiceClues('_device-info._tcp', { model });

      expect(identifyDevice(buildInput(clues, { openPorts: [445] }))).toMatchObject({
        maker: null,
        model: null,
      });
    },
  );

  it('accepts the model of a Mac that shares files', () => {
    const clues = [
      ...buildServiceClues('_device-info._tcp', { model: 'MacPro7,1' }),
      ...buildServiceClues('_companion-link._tcp'),
    ];

    expect(identifyDevice(buildInput(clues, { openPorts: [445] })).model).toBe('Mac Pro');
  });

  it('ignores an AirPlay receiver program on a Windows PC', () => {
    const clues = [
      ...buildServiceClues('_airplay._tcp', { model: 'AppleTV3,2' }),
      buildClue('netbios', 'hostname', 'DESKTOP-7QK2M4P'),
    ];

    expect(identifyDevice(buildInput(clues))).toMatchObject({
      deviceType: 'computer',
      maker: null,
      model: null,
    });
  });
});
