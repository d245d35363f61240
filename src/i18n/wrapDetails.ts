import { minBy, range } from 'es-toolkit';

import { DETAIL_SEPARATOR, joinDetails } from './joinDetails';

/**
 * Replaces the separator nearest to the middle of `text` with a line break, and binds each count
 * to its noun with a no-break space.
 */
export function wrapDetails(text: string): string {
  const parts = text.replace(/(\d) (?=[a-z])/gi, '$1\u00a0').split(DETAIL_SEPARATOR);
  const candidates = range(1, parts.length).map(
    (index) => `${joinDetails(...parts.slice(0, index))}\n${joinDetails(...parts.slice(index))}`,
  );
  return minBy(candidates, (lines) => Math.abs(lines.indexOf('\n') - lines.length / 2)) ?? text;
}
