import { inRange, partition } from 'es-toolkit';

import type { PortProbeResult } from '@/types/probe';
import type { CheckOutcome, EvidenceKind } from '@/types/security';

import { evaluatePorts } from './evaluatePorts';
import type { Verdict } from './verdict';

export const HTTP_PORTS = [80, 5000, 8080] as const;
export const HTTPS_PORTS = [443, 8443] as const;

function isUnencryptedPage({ http }: PortProbeResult): boolean {
  return http !== null && !http.redirectsToHttps && (http.isHtml || http.statusCode === 401);
}

/** The scanner follows no redirect, so the target can be a login page. */
function isUnencryptedRedirect({ http }: PortProbeResult): boolean {
  return http !== null && !http.redirectsToHttps && inRange(http.statusCode, 300, 400);
}

function createVerdict(
  outcome: CheckOutcome,
  kind: EvidenceKind,
  results: PortProbeResult[],
): Verdict {
  return { outcome, evidence: { kind, ports: results.map(({ port }) => port) } };
}

/** `results` has the entries of `HTTP_PORTS` and `HTTPS_PORTS`. */
export function evaluateAdminPage(results: PortProbeResult[]): Verdict {
  const [httpsResults, httpResults] = partition(results, ({ port }) =>
    HTTPS_PORTS.some((httpsPort) => httpsPort === port),
  );
  const [openResults, otherResults] = partition(httpResults, ({ state }) => state === 'open');
  const openHttpsResults = httpsResults.filter(({ state }) => state === 'open');
  if (openResults.length > 0 && openHttpsResults.length > 0) {
    return createVerdict('pass', 'httpsOpen', openHttpsResults);
  }

  const pageResults = openResults.filter(isUnencryptedPage);
  if (pageResults.length > 0) {
    return httpsResults.every(({ state }) => state === 'closed')
      ? createVerdict('warn', 'httpOnly', pageResults)
      : createVerdict('inconclusive', 'httpsUnknown', pageResults);
  }

  const unreadResults = openResults.filter(({ http }) => http === null);
  if (unreadResults.length > 0) {
    return createVerdict('inconclusive', 'httpNoResponse', unreadResults);
  }

  const unfollowedResults = openResults.filter(isUnencryptedRedirect);
  if (unfollowedResults.length > 0) {
    return createVerdict('inconclusive', 'httpRedirect', unfollowedResults);
  }

  const portVerdict = evaluatePorts(otherResults, 'inconclusive');
  if (openResults.length === 0 || portVerdict.outcome === 'inconclusive') return portVerdict;

  const redirectResults = openResults.filter(({ http }) => http?.redirectsToHttps);
  return redirectResults.length > 0
    ? createVerdict('pass', 'httpsRedirect', redirectResults)
    : createVerdict('pass', 'httpNoPage', openResults);
}
