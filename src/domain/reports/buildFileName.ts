import { lightFormat } from 'date-fns/lightFormat';
import { compact, trim } from 'es-toolkit';

import type { ReportFormat } from '@/types/reports';
import type { ScanSummary } from '@/types/scanViews';

const UNSAFE_CHARACTERS = /[^\p{L}\p{M}\p{N}]+/gu;
const VARIATION_SELECTORS = /[\ufe00-\ufe0f]/g;

/** At four UTF-8 bytes each, the file name stays under the 255-byte limit. */
const MAX_NAME_CODE_POINTS = 40;

/** Returns a name such as `Netroster-Maple-Street-2027-01-08-0914.pdf`, in local time. */
export function buildFileName(
  { networkName, startedAt }: Pick<ScanSummary, 'networkName' | 'startedAt'>,
  format: ReportFormat,
): string {
  const safeName = (networkName ?? '')
    .replace(VARIATION_SELECTORS, '')
    .replace(UNSAFE_CHARACTERS, '-');
  const slug = trim([...safeName].slice(0, MAX_NAME_CODE_POINTS).join(''), '-');
  const date = lightFormat(startedAt, 'yyyy-MM-dd-HHmm');
  return `${compact(['Netroster', slug, date]).join('-')}.${format}`;
}
