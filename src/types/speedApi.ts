export interface SpeedApi {
  /** SCAFFOLD */
  serverName: string;
}
