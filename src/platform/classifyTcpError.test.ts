import { classifyTcpError } from './classifyTcpError';

const ANDROID_PREFIX =
  'failed to connect to /192.0.2.10 (port 80) from /192.0.2.100 (port 40112) after 500ms';

it.each([
  [`${ANDROID_PREFIX}: isConnected failed: ECONNREFUSED (Connection refused)`, 'refused'],
  [`${ANDROID_PREFIX}: isConnected failed: EHOSTUNREACH (No route to host)`, 'unreachable'],
  [`${ANDROID_PREFIX}: connect failed: ENETUNREACH (Network is unreachable)`, 'unreachable'],
  [`${ANDROID_PREFIX}: connect failed: EPERM (Operation not permitted)`, 'error'],
  [ANDROID_PREFIX, 'timeout'],
  ['Host unreachable', 'unreachable'],
  ['socket failed: EMFILE (Too many open files)', 'error'],
])('classifies the Android message "%s" as %s', (message, expected) => {
  expect(classifyTcpError(message)).toBe(expected);
});

it.each([
  ['Connection refused', 'refused'],
  ['Attempt to connect to host timed out', 'timeout'],
  ['No route to host', 'unreachable'],
  ['Host is down', 'unreachable'],
  ['Network is unreachable', 'unreachable'],
  ['Socket disconnected before connect could be reported', 'accepted'],
  ['Too many open files', 'error'],
])('classifies the iOS message "%s" as %s', (message, expected) => {
  expect(classifyTcpError(message)).toBe(expected);
});
