import { subscribe } from 'node:diagnostics_channel';
import { readFileSync } from 'node:fs';
import type { Socket } from 'node:net';

const SOCKET_TABLES = ['tcp', 'udp', 'icmp', 'raw'];
const INODE_COLUMN_INDEX = 9;

/** Counts the IPv4 sockets that any process holds in this network namespace. */
export function countOpenSockets(): number {
  const rows = SOCKET_TABLES.flatMap((table) =>
    readFileSync(`/proc/net/${table}`, 'utf8').trim().split('\n').slice(1),
  );
  // A closed TCP socket stays in the table during TIME_WAIT, with inode 0.
  return rows.filter((row) => row.trim().split(/\s+/)[INODE_COLUMN_INDEX] !== '0').length;
}

/** Observes every TCP socket that this process opens. Returns a getter for the peak count. */
export function trackPeakConnectionCount(): () => number {
  let openSockets: Socket[] = [];
  let peakCount = 0;
  subscribe('net.client.socket', (message) => {
    const { socket } = message as { socket: Socket };
    openSockets = [...openSockets.filter(({ destroyed }) => !destroyed), socket];
    peakCount = Math.max(peakCount, openSockets.length);
  });
  return () => peakCount;
}
