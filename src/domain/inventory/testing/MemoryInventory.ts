import { HOUR_MS } from '@/config/time';
import { diffScans, type ScanSnapshot } from '@/domain/changes/diffScans';
import type { Device } from '@/types/device';
import type { Network } from '@/types/network';
import type { Change, Observation } from '@/types/scan';
import type { WifiInfo } from '@/types/wifi';
import { buildHost, buildWifiInfo, type HostOptions } from '@dev/fakes/buildHost';

import { applyScan } from '../applyScan';
import { confirmIdentity } from '../confirmIdentity';
import { splitDevice } from '../splitDevice';
import { updateNetwork } from '../updateNetwork';

/** One network's inventory in memory. Every scan completes, one hour after the previous one. */
export class MemoryInventory {
  network: Network;
  /** Of the latest scan. */
  observations: Omit<Observation, 'scanId'>[] = [];
  /** Between the latest two scans. */
  changes: Change[] = [];

  private readonly devicesById = new Map<string, Device>();
  private snapshot: ScanSnapshot | null = null;
  private time = Date.UTC(2026, 0, 1);
  private idCount = 0;

  constructor(wifi: Partial<WifiInfo> = {}, networkId = 'home') {
    this.network = updateNetwork({
      network: null,
      wifi: buildWifiInfo(wifi),
      observedAt: this.time,
      createId: () => networkId,
    });
  }

  get devices(): Device[] {
    return [...this.devicesById.values()];
  }

  getDevice(id: string): Device {
    const device = this.devicesById.get(id);
    if (!device) throw new RangeError(`no device has id ${id}`);
    return device;
  }

  updateDevice(id: string, fields: Partial<Device>): Device {
    this.devicesById.set(id, { ...this.getDevice(id), ...fields });
    return this.getDevice(id);
  }

  advanceTime(durationMs: number): void {
    this.time += durationMs;
  }

  /** Returns the observed devices, by address. */
  recordScan(...hosts: HostOptions[]): Device[] {
    this.advanceTime(HOUR_MS);
    const { network, observedDevices, observations } = applyScan({
      network: this.network,
      devices: this.devices,
      hosts: hosts.map(buildHost),
      observedAt: this.time,
      createId: () => this.createId(),
    });
    for (const { id } of this.devices) this.updateDevice(id, { inLastCompletedScan: false });
    for (const device of observedDevices) {
      this.devicesById.set(device.id, { ...device, inLastCompletedScan: true });
    }
    this.network = { ...network, lastSeen: this.time };
    this.observations = observations;
    this.updateChanges();
    return observedDevices.map(({ id }) => this.getDevice(id));
  }

  /** Records a scan in which nothing responds, then advances the time by `durationMs`. */
  recordAbsence(durationMs = 0): void {
    this.recordScan();
    this.advanceTime(durationMs);
  }

  confirmIdentity(id: string): Device {
    return this.updateDevice(id, confirmIdentity(this.getDevice(id)));
  }

  splitDevice(id: string): { original: Device; created: Device } {
    const { original, created } = splitDevice(this.getDevice(id), this.createId());
    this.devicesById.set(original.id, original).set(created.id, created);
    return { original, created };
  }

  private createId(): string {
    this.idCount += 1;
    return `${this.network.id}-device-${this.idCount}`;
  }

  private updateChanges(): void {
    const entries = this.observations.map((observation) => {
      const { id, mergedIntoDeviceId, firstSeen } = this.getDevice(observation.deviceId);
      return { ...observation, deviceId: mergedIntoDeviceId ?? id, firstSeen };
    });
    const snapshot = { startedAt: this.time, isCompleted: true, entries };
    this.changes = diffScans(this.snapshot, snapshot);
    this.snapshot = snapshot;
  }
}
