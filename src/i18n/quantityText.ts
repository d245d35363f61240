import type { WifiBand } from '@/types/toolResult';

import { i18n } from './index';

const fractionFormat = new Intl.NumberFormat(undefined, { maximumSignificantDigits: 2 });
const integerFormat = new Intl.NumberFormat(undefined, { maximumFractionDigits: 0 });

/** "0.45", "2.1", "248" or "−42". */
export function formatMeasurement(value: number): string {
  return (Math.abs(value) < 10 ? fractionFormat : integerFormat).format(value).replace('-', '−');
}

export function formatQuantity(value: number, unit: 'mbps' | 'ms' | 'dbm' | 'percent'): string {
  return i18n.t(`tools.units.${unit}`, { value: formatMeasurement(value) });
}

export function formatBand(band: WifiBand): string {
  return i18n.t('tools.units.ghz', { value: formatMeasurement(Number(band)) });
}
