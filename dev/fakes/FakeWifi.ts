import type { Unsubscribe, WifiService } from '@/types/services';
import type { ConnectionType, NearbyNetwork, WifiInfo } from '@/types/wifi';
import { ListenerSet } from '@/utils/ListenerSet';

import type { FakePermissions } from './FakePermissions';

/** Withholds the SSID, the BSSID and nearby networks without location access, as a phone does. */
export class FakeWifi implements WifiService {
  nearbyNetworks: NearbyNetwork[] = [];
  hasMobileData = true;
  /** Withholds the radio's values and nearby networks. */
  hasIosLimits = false;
  private readonly listeners = new ListenerSet();

  constructor(
    public wifiInfo: WifiInfo | null,
    private readonly permissions: FakePermissions,
  ) {}

  async getWifiInfo(): Promise<WifiInfo | null> {
    if (this.wifiInfo === null) return null;
    return {
      ...this.wifiInfo,
      ...(!this.hasLocationAccess() && { ssid: null, bssid: null }),
      ...(this.hasIosLimits && { rssiDbm: null, frequencyMhz: null, linkSpeedMbps: null }),
    };
  }

  async getNearbyNetworks(): Promise<NearbyNetwork[] | null> {
    if (this.hasIosLimits) return null;
    return this.hasLocationAccess() ? this.nearbyNetworks : [];
  }

  async getConnectionType(): Promise<ConnectionType> {
    if (this.wifiInfo) return 'wifi';
    return this.hasMobileData ? 'cellular' : 'none';
  }

  addChangeListener(listener: () => void): Unsubscribe {
    return this.listeners.add(listener);
  }

  withWifiRoute<Result>(operation: () => Promise<Result>): Promise<Result> {
    return operation();
  }

  setWifiInfo(wifiInfo: WifiInfo | null): void {
    this.wifiInfo = wifiInfo;
    this.listeners.emit();
  }

  setMobileData(hasMobileData: boolean): void {
    this.hasMobileData = hasMobileData;
    this.listeners.emit();
  }

  private hasLocationAccess(): boolean {
    return this.permissions.locationStatus === 'granted' && this.permissions.isLocationServiceOn;
  }
}
