import assert from 'node:assert/strict';
import { statSync } from 'node:fs';
import path from 'node:path';
import { it } from 'node:test';

import { HOSTS, PHONE_IP, RESPONDING_HOSTS } from './expectedHosts';
import { TestLan } from './TestLan';

const lan = new TestLan();
const report = lan.runScanCommand();

function findDevice({ ip }) {
  return report.devices.find((device) => device.ip === ip);
}

it('completes after probing every address of the /24', () => {
  const { status, hostsProbed, hostsTotal } = report.scan;

  assert.deepEqual([status, hostsProbed, hostsTotal], ['completed', 254, 254]);
});

it('finds the 13 hosts that respond to more than ARP', () => {
  assert.deepEqual(RESPONDING_HOSTS.filter(findDevice), RESPONDING_HOSTS);
});

it('reports no absent address, although the gateway has a stale lease', () => {
  const presentIps = [PHONE_IP, ...Object.values(HOSTS).map(({ ip }) => ip)];

  const absentDevices = report.devices.filter(({ ip }) => !presentIps.includes(ip));

  assert.deepEqual(absentDevices, []);
});

it('finds exactly the 12 open ports', () => {
  assert.deepEqual(
    RESPONDING_HOSTS.map((host) => [host.ip, findDevice(host)?.openPorts]),
    RESPONDING_HOSTS.map((host) => [host.ip, host.openPorts]),
  );
});

it('gives each of the 10 named hosts one of its own names', () => {
  assert.deepEqual(
    RESPONDING_HOSTS.filter((host) => host.names.includes(findDevice(host)?.name)),
    RESPONDING_HOSTS.filter((host) => host.names.length > 0),
  );
});

for (const [source, host, softwarePattern] of [
  ['http', HOSTS.gateway, /lighttpd/],
  ['ssh', HOSTS.nas, /OpenSSH/],
  ['rtsp', HOSTS.camera, /GStreamer/],
  ['upnp', HOSTS.media, /MiniDLNA/],
]) {
  it(`reads the software name of the ${source} server`, () => {
    const { clues } = findDevice(host);

    const softwareClue = clues.find((clue) => clue.source === source && clue.kind === 'software');

    assert.match(softwareClue?.value, softwarePattern);
  });
}

it('sends 0 bytes to port 9100', () => {
  assert.equal(statSync(path.join(lan.stateDirectory, 'printer/received-9100.bin')).size, 0);
});

it('identifies the printer and its model', () => {
  const { deviceType, model } = findDevice(HOSTS.printer);

  assert.deepEqual([deviceType, model], ['printer', 'HP LaserJet Pro M404dn']);
});

it('identifies the TV and its model', () => {
  const { deviceType, model } = findDevice(HOSTS.tv);

  assert.deepEqual([deviceType, model], ['tv', 'Chromecast']);
});

it('raises no alert for the first scan', () => {
  assert.deepEqual(report.notifications, []);
});
