/** One protocol's open socket. It records every reply in the registry, also a late one. */
export interface EvidenceSource {
  /** Sends the sweep's request to `ip`. */
  probeAddress?(ip: string): void;
  probeMulticastGroup?(): void;
  /** Requests the clues of a host that is present. Called once for each host. */
  inspectHost?(ip: string): Promise<void>;
  close(): Promise<void>;
}
