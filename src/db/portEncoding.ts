import { invert } from 'es-toolkit';

import { SCAN_PORTS } from '@/config/scan';
import type { PortProbeResult, PortState } from '@/types/probe';

export interface EncodedPorts {
  /** One letter for each of `SCAN_PORTS`. Reordering or removing a port needs a migration. */
  portStates: string;
  /** A JSON array of the results that have a banner or an HTTP summary. */
  portDetails: string;
}

const LETTER_BY_STATE: Record<PortState, string> = {
  open: 'o',
  closed: 'c',
  filtered: 'f',
  inconclusive: 'i',
};
const STATE_BY_LETTER = invert(LETTER_BY_STATE);

/** A row for each port would take most of a scan's storage. */
export function encodePorts(ports: PortProbeResult[]): EncodedPorts {
  const detailedPorts = ports.filter(({ banner, http }) => banner !== null || http !== null);
  return {
    portStates: ports.map(({ state }) => LETTER_BY_STATE[state]).join(''),
    portDetails: JSON.stringify(detailedPorts.map(({ state, ...details }) => details)),
  };
}

export function decodePorts({ portStates, portDetails }: EncodedPorts): PortProbeResult[] {
  const details = JSON.parse(portDetails) as Omit<PortProbeResult, 'state'>[];
  return SCAN_PORTS.map((port, index) => ({
    port,
    state: STATE_BY_LETTER[portStates.charAt(index)] ?? 'inconclusive',
    banner: null,
    http: null,
    ...details.find((detail) => detail.port === port),
  }));
}
