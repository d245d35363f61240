import { decodeChecks, encodeChecks } from './checkEncoding';

const CHECKS = [
  {
    ruleId: 'sshProtocol',
    outcome: 'fail',
    weight: 8,
    evidence: { kind: 'sshProtocol1', ports: [22], banner: 'SSH-1.5-x' },
  },
  { ruleId: 'wifiEncryption', outcome: 'pass', weight: 10, evidence: { kind: 'wifiPersonal' } },
];
const STORED_JSON = '[[1,2,8,4,[22],"SSH-1.5-x"],[8,0,10,16,[],""]]';

it('encodes checks in the stored format', () => {
  expect(encodeChecks(CHECKS)).toBe(STORED_JSON);
});

it('decodes the stored format', () => {
  expect(decodeChecks(STORED_JSON)).toEqual(CHECKS);
});
