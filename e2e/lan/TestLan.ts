import { execFileSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import path from 'node:path';

import type { ScanReport } from '@dev/scan/buildScanReport';

import { HOSTS, type HostRole } from './expectedHosts';
import type { ScanTrace, TraceOptions } from './traceScan';

const PROJECT_DIRECTORY = path.join(__dirname, '../..');
const COMMAND_TIMEOUT_MS = 300_000;

// The default action of these signals skips the `exit` event.
for (const signal of ['SIGHUP', 'SIGINT', 'SIGTERM']) process.on(signal, () => process.exit(1));

/** Controls one instance of the LAN that lan.sh builds. Each method blocks until it is done. */
export class TestLan {
  private readonly prefix = `testlan${randomBytes(4).toString('hex')}`;
  /** Has a subdirectory for each role, and is deleted with the LAN. */
  readonly stateDirectory = `/tmp/netroster-lan-${this.prefix}`;

  /** Starts the LAN. It is destroyed when this process exits, also after an error or a signal. */
  constructor() {
    this.runScript(['up']);
    process.on('exit', () => this.destroy());
  }

  destroy(): void {
    this.runScript(['down']);
  }

  startHost(role: HostRole, ip = ''): void {
    this.runScript(['start', role, ip]);
  }

  stopHost(role: HostRole): void {
    this.runScript(['stop', role]);
  }

  /** Runs `command` in the network namespace of `role` and returns its stdout. */
  runCommand(role: HostRole, command: string[]): string {
    return this.runScript(['exec', role, ...command]);
  }

  /** Runs `command` on the phone with an empty ARP cache, so that no earlier scan affects it. */
  runScanner(command: string[]): string {
    this.runCommand('phone', ['ip', 'neighbour', 'flush', 'dev', 'eth0', 'nud', 'all']);
    return this.runCommand('phone', command);
  }

  /** Runs `npm run scan`. All scans of one LAN share an inventory. */
  runScanCommand(): ScanReport {
    const output = this.runScanner([
      ...['npm', 'run', '--silent', '--no-update-notifier', 'scan', '--'],
      ...['--interface', 'eth0', '--gateway', HOSTS.gateway.ip],
      ...['--database', path.join(this.stateDirectory, 'inventory.db')],
    ]);
    return JSON.parse(output) as ScanReport;
  }

  /** Runs one instrumented scan with an empty inventory. */
  traceScan(options: TraceOptions = {}): ScanTrace {
    const scriptPath = path.join(__dirname, 'traceScan.ts');
    const command = [process.execPath, '--import', 'tsx', scriptPath, JSON.stringify(options)];
    return JSON.parse(this.runScanner(command)) as ScanTrace;
  }

  private runScript(scriptArguments: string[]): string {
    return execFileSync(path.join(__dirname, 'lan.sh'), scriptArguments, {
      cwd: PROJECT_DIRECTORY,
      env: { ...process.env, TEST_LAN_PREFIX: this.prefix },
      encoding: 'utf8',
      stdio: ['ignore', 'pipe', 'inherit'],
      timeout: COMMAND_TIMEOUT_MS,
    });
  }
}
