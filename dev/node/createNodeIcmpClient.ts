import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

import type { IcmpClient, PingResult, PingSession } from '@/types/sockets';

import { parsePingOutput } from './parsePingOutput';

/**
 * Node has no ICMP sockets, and each `spawn` blocks its event loop for milliseconds. So one shell
 * starts every `ping` of a session: it reads "ID IP SECONDS" lines and writes "ID STATUS OUTPUT".
 */
const DISPATCHER_SCRIPT = `
set -f
while read -r id ip seconds; do
  { output=$(LC_ALL=C "$1" -n -c 1 -W "$seconds" -I "$2" "$ip" 2>&1); echo "$id" $? $output; } &
done`;

/** `ping` exits with 0 after a reply and 1 without one. A higher status is a local failure. */
const NO_REPLY_EXIT_STATUS = 1;

/** Pings from `localIp` through Linux's iputils `ping`. */
export function createNodeIcmpClient(localIp: string, pingCommand = 'ping'): IcmpClient {
  return { openSession: () => openPingSession(localIp, pingCommand) };
}

async function openPingSession(localIp: string, pingCommand: string): Promise<PingSession> {
  // `detached` creates a process group, so one signal ends the shell and its children.
  const dispatcher = spawn('/bin/sh', ['-c', DISPATCHER_SCRIPT, 'sh', pingCommand, localIp], {
    detached: true,
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  await once(dispatcher, 'spawn');

  const pendingRequests = new Map<number, (result: PingResult) => void>();
  let lastRequestId = 0;
  let hasReportedFailure = false;
  let isClosed = false;

  createInterface({ input: dispatcher.stdout }).on('line', (line) => {
    if (isClosed) return;
    const [requestId, exitStatus, ...outputWords] = line.split(' ');
    const output = outputWords.join(' ');
    if (Number(exitStatus) > NO_REPLY_EXIT_STATUS && !hasReportedFailure) {
      hasReportedFailure = true;
      console.error(
        `${pingCommand} exited with status ${exitStatus} (${output}). ` +
          'The scan continues without ICMP, so it is slower and misses ICMP-only hosts.',
      );
    }
    pendingRequests.get(Number(requestId))?.(parsePingOutput(output));
    pendingRequests.delete(Number(requestId));
  });

  return {
    async ping(ip, timeoutMs) {
      if (isClosed) return { outcome: 'timeout' };
      lastRequestId += 1;
      dispatcher.stdin.write(`${lastRequestId} ${ip} ${timeoutMs / 1000}\n`);
      return new Promise((resolve) => pendingRequests.set(lastRequestId, resolve));
    },

    async close() {
      if (isClosed) return;
      isClosed = true;
      pendingRequests.forEach((resolve) => resolve({ outcome: 'timeout' }));
      dispatcher.stdin.destroy();
      process.kill(-Number(dispatcher.pid), 'SIGKILL');
      await once(dispatcher, 'close');
    },
  };
}
