import type { AttestationService, BillingService, VerificationApi } from './billing';
import type { Database } from './database';
import type { FileService } from './files';
import type { BackgroundScheduler } from './monitoring';
import type { ScanProbe } from './probe';
import type { IcmpClient } from './sockets';
import type { SpeedApi } from './speedApi';
import type { ConnectionType, NearbyNetwork, WifiInfo } from './wifi';

export type Unsubscribe = () => void;

export interface Clock {
  /** Milliseconds since the Unix epoch. */
  getTime(): number;
}

export interface WifiService {
  /** Null when the phone has no IPv4 address on Wi-Fi. */
  getWifiInfo(): Promise<WifiInfo | null>;
  /** Null where the operating system has no such data (iOS). */
  getNearbyNetworks(): Promise<NearbyNetwork[] | null>;
  getConnectionType(): Promise<ConnectionType>;
  addChangeListener(listener: () => void): Unsubscribe;
  /** Routes the sockets that `operation` opens over Wi-Fi, also when it has no internet. */
  withWifiRoute<Result>(operation: () => Promise<Result>): Promise<Result>;
}

/** `denied` can be requested again; `blocked` changes only in the system settings. */
export type PermissionStatus = 'granted' | 'denied' | 'blocked';

export interface PermissionService {
  /** `granted` means precise location, which the network name needs. */
  getLocationStatus(): Promise<PermissionStatus>;
  requestLocation(): Promise<PermissionStatus>;
  isLocationEnabled(): Promise<boolean>;
  /** True on iOS. */
  hasLocalNetworkPrompt: boolean;
  /** Prompts on the first call. Always true without `hasLocalNetworkPrompt`. */
  requestLocalNetwork(): Promise<boolean>;
  openSystemSettings(): Promise<void>;
}

export interface NotificationTarget {
  scanId: string;
  deviceIds: string[];
}

export interface NotificationBatch extends NotificationTarget {
  title: string;
  body: string;
}

export interface Notifier {
  /** Shows one local notification. Does nothing without permission. */
  schedule(batch: NotificationBatch): Promise<void>;
  /** Removes the delivered notifications, whose text names devices. */
  dismissNotifications(): Promise<void>;
  getPermissionStatus(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Reports each tapped notification once, including one that launched the app. */
  addTapListener(listener: (target: NotificationTarget) => void): Unsubscribe;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

export type AppLifecycleState = 'foreground' | 'background';

export interface AppLifecycle {
  /** A system prompt or the app switcher over the app is not `background`. */
  addStateListener(listener: (state: AppLifecycleState) => void): Unsubscribe;
}

export interface SystemService {
  appVersion: string;
  copyText(text: string): Promise<void>;
  openUrl(url: string): Promise<void>;
  /** Keeps the display on until the returned function is called. */
  keepDisplayAwake(): Unsubscribe;
}

/** Everything that does I/O. An entry point creates it and passes it to `App`. */
export interface Services {
  clock: Clock;
  createId(): string;
  database: Database;
  settingsStorage: KeyValueStorage;
  entitlementStorage: KeyValueStorage;
  files: FileService;
  scanProbe: ScanProbe;
  icmp: IcmpClient;
  wifi: WifiService;
  permissions: PermissionService;
  notifier: Notifier;
  backgroundScheduler: BackgroundScheduler;
  lifecycle: AppLifecycle;
  system: SystemService;
  billing: BillingService;
  attestation: AttestationService;
  verificationApi: VerificationApi;
  speedApi: SpeedApi;
}
