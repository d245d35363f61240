import assert from 'node:assert/strict';
import { afterEach, beforeEach, it } from 'node:test';

import { HOSTS } from './expectedHosts';
import { TestLan } from './TestLan';

let lan;

beforeEach(() => {
  lan = new TestLan();
});

afterEach(() => lan.destroy());

function exchangeAddresses(firstRole, secondRole) {
  lan.stopHost(firstRole);
  lan.stopHost(secondRole);
  lan.startHost(firstRole, HOSTS[secondRole].ip);
  lan.startHost(secondRole, HOSTS[firstRole].ip);
}

function findDeviceId(report, ip) {
  return report.devices.find((device) => device.ip === ip).id;
}

function listChanges(reports) {
  return reports.map(({ changes }) => changes.map(({ kind, deviceId }) => ({ kind, deviceId })));
}

it('adds no device and records no change in a second scan', () => {
  const firstReport = lan.runScanCommand();

  const secondReport = lan.runScanCommand();

  assert.deepEqual(
    secondReport.devices.map(({ id }) => id),
    firstReport.devices.map(({ id }) => id),
  );
  assert.deepEqual(secondReport.changes, []);
});

it('keeps the ids of hosts that exchange addresses', () => {
  const { tv, windows, printer, mdns_only: tablet } = HOSTS;
  const firstReport = lan.runScanCommand();
  // In each pair, one host has a stable identifier and the other only a non-generic hostname.
  exchangeAddresses('tv', 'windows');
  exchangeAddresses('printer', 'mdns_only');

  const secondReport = lan.runScanCommand();

  assert.deepEqual(
    [windows, tv, tablet, printer].map(({ ip }) => findDeviceId(secondReport, ip)),
    [tv, windows, printer, tablet].map(({ ip }) => findDeviceId(firstReport, ip)),
  );
});

it('records a host that leaves and returns as missing once and never as added', () => {
  const deviceId = findDeviceId(lan.runScanCommand(), HOSTS.mdns_only.ip);

  lan.stopHost('mdns_only');
  const absenceReports = [lan.runScanCommand(), lan.runScanCommand()];
  lan.startHost('mdns_only');
  const returnReport = lan.runScanCommand();

  assert.deepEqual(listChanges([...absenceReports, returnReport]), [
    [{ kind: 'missing', deviceId }],
    [],
    [],
  ]);
  assert.equal(findDeviceId(returnReport, HOSTS.mdns_only.ip), deviceId);
});

it('raises one alert for a host that joins after the first scan', () => {
  lan.stopHost('camera');
  lan.runScanCommand();
  lan.startHost('camera');

  const report = lan.runScanCommand();

  assert.deepEqual(report.notifications, [{ deviceIds: [findDeviceId(report, HOSTS.camera.ip)] }]);
});
