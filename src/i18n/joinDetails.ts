import { compact } from 'es-toolkit';

export const DETAIL_SEPARATOR = ' · ';

/** Joins the parts of a secondary line and skips the falsy ones. */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return compact(parts).join(DETAIL_SEPARATOR);
}
