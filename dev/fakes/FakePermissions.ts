import type { PermissionService, PermissionStatus } from '@/types/services';

export class FakePermissions implements PermissionService {
  locationStatus: PermissionStatus = 'granted';
  /** The status after the next location prompt. */
  locationPromptResult: PermissionStatus = 'granted';
  isLocationServiceOn = true;
  hasLocalNetworkPrompt = false;
  isLocalNetworkGranted = true;
  systemSettingsOpenCount = 0;

  async getLocationStatus(): Promise<PermissionStatus> {
    return this.locationStatus;
  }

  async requestLocation(): Promise<PermissionStatus> {
    if (this.locationStatus === 'denied') this.locationStatus = this.locationPromptResult;
    return this.locationStatus;
  }

  async isLocationEnabled(): Promise<boolean> {
    return this.isLocationServiceOn;
  }

  async requestLocalNetwork(): Promise<boolean> {
    return this.isLocalNetworkGranted;
  }

  async openSystemSettings(): Promise<void> {
    this.systemSettingsOpenCount += 1;
  }
}
