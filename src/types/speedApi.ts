export interface SpeedRequestOptions {
  signal: AbortSignal;
  timeoutMs?: number;
}

/**
 * Each method sends one request and resolves only if the API itself answered it in full.
 * Otherwise it rejects with a `RequestError`.
 */
export interface SpeedApi {
  /** The host of the API's address. */
  serverName: string;
  sendPing(options: SpeedRequestOptions): Promise<void>;
  downloadBytes(byteCount: number, options: SpeedRequestOptions): Promise<void>;
  uploadBytes(byteCount: number, options: SpeedRequestOptions): Promise<void>;
}
