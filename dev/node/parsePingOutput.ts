import type { PingResult } from '@/types/sockets';

/** Parses the output of iputils `ping -c 1` in the C locale. */
export function parsePingOutput(output: string): PingResult {
  const reply = /time=([\d.]+) ms/.exec(output);
  if (reply) return { outcome: 'reply', rttMs: Number(reply[1]) };
  return { outcome: output.includes('Destination Host Unreachable') ? 'unreachable' : 'timeout' };
}
