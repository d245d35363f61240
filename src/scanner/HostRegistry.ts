import { SCAN_PORTS } from '@/config/scan';
import type { Clue } from '@/types/clue';
import type { DiscoveredHost, PortProbeResult, ResponseMethod } from '@/types/probe';
import { ListenerSet } from '@/utils/ListenerSet';

import { canonicalizeClues } from './clues';

/** A host reports the first of these that responded, whatever the order of its replies. */
const METHOD_PRECEDENCE: ResponseMethod[] = ['self', 'ping', 'mdns', 'netbios', 'ssdp', 'tcp'];

export interface PortEvidence {
  result: PortProbeResult;
  clues: Clue[];
}

interface AddressRecord {
  ip: string;
  rttMsByMethod: Map<ResponseMethod, number | null>;
  clues: Clue[];
  ports: Map<number, PortEvidence>;
  isUnreachable: boolean;
}

function buildHost(record: AddressRecord, interceptedPorts: number[]): DiscoveredHost | null {
  const { ip, rttMsByMethod } = record;
  const responseMethod = METHOD_PRECEDENCE.find((method) => rttMsByMethod.has(method));
  if (!responseMethod) return null;

  const portEvidence = SCAN_PORTS.map((port): PortEvidence => {
    const evidence = record.ports.get(port);
    if (evidence && !interceptedPorts.includes(port)) return evidence;
    return { result: { port, state: 'inconclusive', banner: null, http: null }, clues: [] };
  });
  return {
    ip,
    responseMethod,
    rttMs: rttMsByMethod.get('ping') ?? rttMsByMethod.get('tcp') ?? null,
    clues: canonicalizeClues([...record.clues, ...portEvidence.flatMap(({ clues }) => clues)]),
    ports: portEvidence.map(({ result }) => result),
  };
}

/**
 * The evidence of one scan. Only a response makes an address a host; clues alone do not.
 * Evidence about an address outside `addresses` is ignored.
 */
export class HostRegistry {
  private readonly records = new Map<string, AddressRecord>();
  private readonly hosts = new Map<string, DiscoveredHost>();
  /** A host changes with each port result, so it is rebuilt only when it is read. */
  private readonly staleRecords = new Set<AddressRecord>();
  private readonly responderListeners = new ListenerSet<string>();
  private readonly changeListeners = new ListenerSet<string>();
  private interceptedPorts: number[] = [];

  constructor(addresses: string[]) {
    for (const ip of addresses) {
      const evidence = { rttMsByMethod: new Map(), clues: [], ports: new Map() };
      this.records.set(ip, { ip, ...evidence, isUnreachable: false });
    }
  }

  /** `listener` is called once for each host, at its first response. */
  addResponderListener(listener: (ip: string) => void): void {
    this.responderListeners.add(listener);
  }

  addChangeListener(listener: (ip: string) => void): void {
    this.changeListeners.add(listener);
  }

  /** False for the phone's own address and for an address outside the scan. */
  isTarget(ip: string): boolean {
    return this.records.get(ip)?.rttMsByMethod.has('self') === false;
  }

  hasResponded(ip: string): boolean {
    return this.hosts.has(ip);
  }

  /** True while `ip` has neither responded nor been reported as unreachable. */
  isSilent(ip: string): boolean {
    return !this.hasResponded(ip) && this.records.get(ip)?.isUnreachable === false;
  }

  /** In order of first response. */
  listHosts(): DiscoveredHost[] {
    this.staleRecords.forEach((record) => this.rebuildHost(record));
    this.staleRecords.clear();
    return [...this.hosts.values()];
  }

  recordResponse(ip: string, method: ResponseMethod, rttMs: number | null = null): void {
    if (this.records.get(ip)?.rttMsByMethod.has(method)) return;
    this.updateRecord(ip, ({ rttMsByMethod }) => {
      rttMsByMethod.set(method, rttMs === null ? null : Math.round(rttMs));
    });
  }

  recordUnreachable(ip: string): void {
    this.updateRecord(ip, (record) => {
      record.isUnreachable = true;
    });
  }

  recordClues(ip: string, clues: Clue[]): void {
    this.updateRecord(ip, (record) => {
      record.clues = canonicalizeClues([...record.clues, ...clues]);
    });
  }

  recordPort(ip: string, evidence: PortEvidence): void {
    this.updateRecord(ip, ({ ports }) => ports.set(evidence.result.port, evidence));
  }

  /** Discards the results and banner clues of `ports` on every host. */
  recordInterceptedPorts(ports: number[]): void {
    if (ports.length === 0) return;
    this.interceptedPorts = ports;
    this.records.forEach((record) => this.rebuildHost(record));
  }

  private updateRecord(ip: string, applyUpdate: (record: AddressRecord) => void): void {
    const record = this.records.get(ip);
    if (!record || !this.isTarget(ip)) return;

    const wasHost = this.hasResponded(ip);
    applyUpdate(record);
    if (wasHost) this.staleRecords.add(record);
    else this.rebuildHost(record);
    if (!wasHost && this.hasResponded(ip)) {
      this.responderListeners.emit(ip);
    }
    this.changeListeners.emit(ip);
  }

  private rebuildHost(record: AddressRecord): void {
    const host = buildHost(record, this.interceptedPorts);
    // On Hermes, native serialization is faster than a deep comparison in JavaScript.
    if (host && JSON.stringify(host) !== JSON.stringify(this.hosts.get(record.ip))) {
      this.hosts.set(record.ip, host);
    }
  }
}
