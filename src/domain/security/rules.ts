import type { ScanPort } from '@/config/scan';
import type { DiscoveredHost, PortProbeResult } from '@/types/probe';
import type { RuleId } from '@/types/security';
import type { WifiInfo } from '@/types/wifi';

import { evaluateAdminPage, HTTP_PORTS, HTTPS_PORTS } from './evaluateAdminPage';
import { evaluatePorts } from './evaluatePorts';
import { evaluateSshProtocol } from './evaluateSshProtocol';
import { evaluateUpnpPortMapping } from './evaluateUpnpPortMapping';
import { evaluateWifiEncryption } from './evaluateWifiEncryption';
import type { Verdict } from './verdict';

export interface NetworkEvidence {
  wifi: WifiInfo;
  hosts: DiscoveredHost[];
}

interface Rule<Input> {
  ruleId: RuleId;
  weight: number;
  evaluate: (input: Input) => Verdict;
}

interface DeviceRule extends Rule<PortProbeResult[]> {
  /** `evaluate` receives the results of these ports only. */
  ports: ScanPort[];
}

const failIfOpen = (results: PortProbeResult[]) => evaluatePorts(results, 'fail');
const warnIfOpen = (results: PortProbeResult[]) => evaluatePorts(results, 'warn');

const WEB_PORTS = [...HTTP_PORTS, ...HTTPS_PORTS];

// A change to either table needs a new `RULES_VERSION`.
export const DEVICE_RULES: DeviceRule[] = [
  { ruleId: 'telnet', weight: 10, ports: [23], evaluate: failIfOpen },
  { ruleId: 'sshProtocol', weight: 8, ports: [22], evaluate: evaluateSshProtocol },
  { ruleId: 'remoteDesktop', weight: 6, ports: [3389], evaluate: warnIfOpen },
  { ruleId: 'smb', weight: 5, ports: [139, 445], evaluate: warnIfOpen },
  { ruleId: 'adminPage', weight: 5, ports: WEB_PORTS, evaluate: evaluateAdminPage },
  { ruleId: 'rtsp', weight: 5, ports: [554], evaluate: warnIfOpen },
  { ruleId: 'mqtt', weight: 4, ports: [1883], evaluate: warnIfOpen },
  { ruleId: 'rawPrinting', weight: 2, ports: [9100], evaluate: warnIfOpen },
];

export const NETWORK_RULES: Rule<NetworkEvidence>[] = [
  {
    ruleId: 'wifiEncryption',
    weight: 10,
    evaluate: ({ wifi }) => evaluateWifiEncryption(wifi.security),
  },
  {
    ruleId: 'upnpPortMapping',
    weight: 4,
    evaluate: ({ wifi, hosts }) => evaluateUpnpPortMapping(wifi.gatewayIp, hosts),
  },
];
