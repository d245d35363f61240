import assert from 'node:assert/strict';
import { it } from 'node:test';

import { HOSTS, PHONE_IP } from './expectedHosts';
import { TestLan } from './TestLan';

const report = new TestLan().runScanCommand();

function listChecks({ ip }) {
  const { id } = report.devices.find((device) => device.ip === ip);
  return report.checks.filter(({ deviceId }) => deviceId === id);
}

function listOutcomes(host) {
  return listChecks(host).map(({ outcome }) => outcome);
}

/** Returns each check that did not pass, as `ruleId outcome`. */
function listUnpassedChecks(host) {
  return listChecks(host)
    .filter(({ outcome }) => outcome !== 'pass')
    .map(({ ruleId, outcome }) => `${ruleId} ${outcome}`);
}

it('fails the telnet host', () => {
  assert.deepEqual(listUnpassedChecks(HOSTS.telnet), ['telnet fail']);
});

it('warns about SMB on the NAS and passes its SSH server', () => {
  assert.deepEqual(listUnpassedChecks(HOSTS.nas), ['smb warn']);
});

it('warns about RTSP on the camera', () => {
  assert.deepEqual(listUnpassedChecks(HOSTS.camera), ['rtsp warn']);
});

it('warns about the admin page and raw printing on the printer', () => {
  assert.deepEqual(listUnpassedChecks(HOSTS.printer), ['adminPage warn', 'rawPrinting warn']);
});

it('reports every check of the ping-only host as inconclusive', () => {
  assert.deepEqual(listOutcomes(HOSTS.icmp_only), Array(8).fill('inconclusive'));
});

it('passes every check of the host that refuses all connections', () => {
  assert.deepEqual(listOutcomes(HOSTS.closed_ports), Array(8).fill('pass'));
});

it('does not check the phone', () => {
  assert.deepEqual(listChecks({ ip: PHONE_IP }), []);
});
