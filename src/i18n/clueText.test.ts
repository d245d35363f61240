import { formatClueValue } from './clueText';

it.each([
  ['category', '2', 'Smart-home hub'],
  ['category', '29', 'HomeKit accessory'],
  ['category', 'InternetGatewayDevice', 'Internet gateway'],
  ['service', '_ipp._tcp', 'Printing (IPP)'],
  ['model', '2', '2'],
] as const)('formats the %s %s as "%s"', (kind, value, expectedText) => {
  expect(formatClueValue({ source: 'mdns', kind, value })).toBe(expectedText);
});
