import { connect, type Socket } from 'node:net';

import type { TcpClient, TcpOutcome, TcpReadOptions } from '@/types/sockets';

const OUTCOMES_BY_ERROR_CODE: Record<string, TcpOutcome> = {
  ECONNREFUSED: 'refused',
  // The handshake completed, and the host reset the connection before Node reported it.
  ECONNRESET: 'accepted',
  ETIMEDOUT: 'timeout',
  EHOSTUNREACH: 'unreachable',
  EHOSTDOWN: 'unreachable',
  ENETUNREACH: 'unreachable',
};

export function createNodeTcpClient(localIp: string): TcpClient {
  return {
    async probePort({ ip, port, connectTimeoutMs, read, signal }) {
      const startTime = performance.now();
      const socket = connect({ host: ip, port, localAddress: localIp });
      try {
        const outcome = await waitForConnection(socket, connectTimeoutMs);
        const hasResponse = outcome === 'accepted' || outcome === 'refused';
        const rttMs = hasResponse ? performance.now() - startTime : null;
        const received =
          outcome === 'accepted' && read && !socket.destroyed && !signal.aborted
            ? await readResponse(socket, read, signal)
            : new Uint8Array();
        return { outcome, rttMs, received };
      } finally {
        socket.destroy();
      }
    },
  };
}

function waitForConnection(socket: Socket, timeoutMs: number): Promise<TcpOutcome> {
  return new Promise((resolve) => {
    // Timers run before I/O events. The deferral lets a result that is already queued win.
    const timer = setTimeout(() => setImmediate(resolve, 'timeout'), timeoutMs);
    const settleConnect = (outcome: TcpOutcome) => {
      clearTimeout(timer);
      resolve(outcome);
    };
    socket.on('connect', () => settleConnect('accepted'));
    socket.on('error', ({ code = '' }: NodeJS.ErrnoException) =>
      settleConnect(OUTCOMES_BY_ERROR_CODE[code] ?? 'error'),
    );
  });
}

function readResponse(
  socket: Socket,
  { request, maxBytes, timeoutMs, isComplete }: TcpReadOptions,
  signal: AbortSignal,
): Promise<Uint8Array> {
  return new Promise((resolve) => {
    let received = Buffer.alloc(0);
    const finishRead = () => {
      clearTimeout(timer);
      signal.removeEventListener('abort', finishRead);
      resolve(received);
    };
    const timer = setTimeout(finishRead, timeoutMs);
    signal.addEventListener('abort', finishRead);
    socket.on('close', finishRead);
    socket.on('data', (chunk) => {
      received = Buffer.concat([received, chunk]).subarray(0, maxBytes);
      if (received.length === maxBytes || isComplete(received)) finishRead();
    });
    if (request) socket.write(request);
  });
}
