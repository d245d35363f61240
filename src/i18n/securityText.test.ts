import { describeEvidence } from './securityText';

it('lists several ports in one sentence', () => {
  expect(describeEvidence({ kind: 'portClosed', ports: [80, 5000, 8080] })).toBe(
    'Ports 80, 5000 and 8080 refused the connection.',
  );
});

it('states that an open port is not proof', () => {
  expect(describeEvidence({ kind: 'portOpen', ports: [23] })).toContain('not proof');
});

it('limits the admin page evidence to the ports checked', () => {
  expect(describeEvidence({ kind: 'httpOnly', ports: [80] })).toContain('on the ports checked');
});

it('does not interpret i18next syntax in a banner', () => {
  const banner = 'SSH-1.5-$t(common.appName) {{ports}} $&';

  expect(describeEvidence({ kind: 'sshProtocol1', ports: [22], banner })).toContain(banner);
});
