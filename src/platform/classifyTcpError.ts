import type { TcpOutcome } from '@/types/sockets';

// The order matters: on Android, a message that names an errno also contains "after 500ms".
const OUTCOME_PATTERNS: [RegExp, TcpOutcome][] = [
  [/ECONNREFUSED|Connection refused/, 'refused'],
  [/E(HOST|NET)UNREACH|No route to host|Host is down|(Host|Network is) unreachable/, 'unreachable'],
  [/Socket disconnected before connect could be reported/, 'accepted'],
  [/ETIMEDOUT|timed out|after \d+ms$/, 'timeout'],
];

/** react-native-tcp-socket reports a failed connect with a message and no error code. */
export function classifyTcpError(message: string): TcpOutcome {
  return OUTCOME_PATTERNS.find(([pattern]) => pattern.test(message))?.[1] ?? 'error';
}
