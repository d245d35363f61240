import type { PortProbeResult, PortState } from '@/types/probe';

export function listPortsInState(results: PortProbeResult[], state: PortState): number[] {
  return results.filter((result) => result.state === state).map(({ port }) => port);
}
