export interface BackgroundScheduler {
  /** SCAFFOLD */
  unregisterTask(): Promise<void>;
}
