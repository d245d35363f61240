import { Buffer } from 'buffer';

import TcpSocket from 'react-native-tcp-socket';

import type { TcpClient, TcpOutcome, TcpRequest, TcpResult } from '@/types/sockets';

import { classifyTcpError } from './classifyTcpError';

/** One connection, from connect to destroy. Events that arrive after it has settled are ignored. */
class TcpProbe {
  private readonly socket = new TcpSocket.Socket();
  private readonly startedAtMs = performance.now();
  private received = Buffer.alloc(0);
  private rttMs: number | null = null;
  private readTimer: ReturnType<typeof setTimeout> | undefined;
  private state: 'connecting' | 'accepted' | 'settled' = 'connecting';

  constructor(
    private readonly request: TcpRequest,
    private readonly onResult: (result: TcpResult) => void,
  ) {}

  connect(): void {
    const { ip, port, connectTimeoutMs } = this.request;
    this.socket.on('connect', () => this.handleConnect());
    this.socket.on('data', (chunk) => this.handleData(Buffer.from(chunk)));
    this.socket.on('end', () => this.settle('accepted'));
    this.socket.on('error', (error) => this.settle(classifyTcpError(error.message)));
    this.socket.on('close', () => this.settle('error'));
    // The `interface` option leaks a thread on Android; `withWifiRoute` selects the network.
    this.socket.connect({ host: ip, port, connectTimeout: connectTimeoutMs });
  }

  private handleConnect(): void {
    this.startRead();
    // A write outside the `connect` event can crash Android with "No socket with id".
    const payload = this.request.read?.request;
    if (payload && this.state === 'accepted') this.socket.write(payload);
  }

  private handleData(chunk: Buffer): void {
    // On Android, `data` can precede `connect`.
    this.startRead();
    const { read } = this.request;
    if (!read || this.state === 'settled') return;

    const byteCount = Math.min(this.received.length + chunk.length, read.maxBytes);
    this.received = Buffer.concat([this.received, chunk], byteCount);
    if (byteCount === read.maxBytes || read.isComplete(this.received)) this.endRead();
  }

  private startRead(): void {
    if (this.state !== 'connecting') return;
    this.state = 'accepted';
    this.recordRtt();

    const { read, signal } = this.request;
    if (!read || signal.aborted) {
      this.endRead();
      return;
    }
    // Android reports no read errors, so only this deadline ends the read of a reset connection.
    this.readTimer = setTimeout(this.endRead, read.timeoutMs);
    signal.addEventListener('abort', this.endRead);
  }

  private readonly endRead = (): void => this.settle('accepted');

  private recordRtt(): void {
    this.rttMs ??= performance.now() - this.startedAtMs;
  }

  /** `connectOutcome` applies only if the connection was not accepted before. */
  private settle(connectOutcome: TcpOutcome): void {
    if (this.state === 'settled') return;
    const outcome = this.state === 'accepted' ? 'accepted' : connectOutcome;
    this.state = 'settled';
    if (outcome === 'accepted' || outcome === 'refused') this.recordRtt();

    clearTimeout(this.readTimer);
    this.request.signal.removeEventListener('abort', this.endRead);
    this.socket.destroy();
    this.onResult({ outcome, rttMs: this.rttMs, received: this.received });
  }
}

export const tcpClient: TcpClient = {
  probePort: (request) => new Promise((resolve) => new TcpProbe(request, resolve).connect()),
};
