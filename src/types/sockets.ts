/** `error` is a local failure, which is no evidence about the remote host. */
export type TcpOutcome = 'accepted' | 'refused' | 'timeout' | 'unreachable' | 'error';

export interface TcpReadOptions {
  /** Written once when the connection is accepted. Omit it to read a banner. */
  request?: Uint8Array;
  maxBytes: number;
  /** Deadline for the whole read, measured from the accepted connection. */
  timeoutMs: number;
  /** Ends the read before the deadline when it returns true. */
  isComplete: (received: Uint8Array) => boolean;
}

export interface TcpRequest {
  ip: string;
  port: number;
  connectTimeoutMs: number;
  /** Omit it to close an accepted connection without writing or reading. */
  read?: TcpReadOptions;
  /** Ends a read at once. A pending connect expires by `connectTimeoutMs` and writes nothing. */
  signal: AbortSignal;
}

export interface TcpResult {
  outcome: TcpOutcome;
  /** Null unless `outcome` is `accepted` or `refused`. */
  rttMs: number | null;
  /** At most `read.maxBytes` bytes. */
  received: Uint8Array;
}

export interface TcpClient {
  /** Opens one connection and resolves after closing it. Never rejects. */
  probePort(request: TcpRequest): Promise<TcpResult>;
}

export interface Datagram {
  ip: string;
  port: number;
  payload: Uint8Array;
}

export interface UdpSocket {
  /** Best effort, like UDP itself: a send error drops the datagram and leaves the socket open. */
  send(datagram: Datagram): void;
  close(): Promise<void>;
}

export interface UdpClient {
  /** False on iOS, where raw multicast needs an entitlement. */
  supportsMulticast: boolean;
  /** Opens a socket on an ephemeral port. */
  openSocket(onDatagram: (datagram: Datagram) => void): Promise<UdpSocket>;
}

export type PingResult =
  { outcome: 'reply'; rttMs: number } | { outcome: 'unreachable' | 'timeout' };

export interface PingSession {
  /** Sends one ICMP echo request. Calls can overlap, also for one `ip`. Never rejects. */
  ping(ip: string, timeoutMs: number): Promise<PingResult>;
  /** Resolves every pending `ping` as `timeout` and releases the sockets. */
  close(): Promise<void>;
}

export interface IcmpClient {
  openSession(): Promise<PingSession>;
}

export interface BonjourService {
  instanceName: string;
  /** Without domain or trailing dot: `_googlecast._tcp`. */
  serviceType: string;
  /** The SRV target, such as `printer.local`; null if the system withholds it. */
  hostname: string | null;
  /** IPv4 addresses only. */
  addresses: string[];
  port: number;
  txt: Record<string, string>;
}

export interface BonjourBrowser {
  /** Reports each resolved service of `serviceTypes` until the returned function is called. */
  browseServices(
    serviceTypes: readonly string[],
    onService: (service: BonjourService) => void,
  ): () => void;
}

/** The transports on which the scanner runs. */
export interface NetworkTransports {
  tcp: TcpClient;
  udp: UdpClient;
  icmp: IcmpClient;
  bonjour: BonjourBrowser;
}
