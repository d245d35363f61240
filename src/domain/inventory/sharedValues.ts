import { uniq } from 'es-toolkit';

import { type Evidence, listIdentifierValues, listValues } from './evidence';

function findRepeatedValues(valueLists: string[][]): string[] {
  const seenValues = new Set<string>();
  const repeatedValues: string[] = [];
  for (const value of valueLists.flatMap((values) => uniq(values))) {
    if (seenValues.has(value)) repeatedValues.push(value);
    seenValues.add(value);
  }
  return repeatedValues;
}

/**
 * Returns the MAC addresses, identifiers and hostnames that two of `hosts` report. Reverse DNS is
 * counted apart: a stale entry for a device's previous address must not make its hostname generic.
 */
export function findSharedValues(hosts: Evidence[]): string[] {
  const selfReportedValues = hosts.map((host) => [
    ...listIdentifierValues(host),
    ...listValues(host.selfReportedHostnames),
  ]);
  const reverseDnsValues = hosts
    .filter((host) => host.selfReportedHostnames.length === 0)
    .map((host) => listValues(host.reverseDnsHostnames));
  return uniq([selfReportedValues, reverseDnsValues].flatMap(findRepeatedValues)).sort();
}
