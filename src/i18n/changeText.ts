import type { Change } from '@/types/scan';

import { i18n } from './index';
import { formatServiceGuess } from './portText';

export function describeChange({ kind, before, after }: Change): string {
  if (kind === 'portOpened' || kind === 'portClosed') {
    const port = Number(kind === 'portOpened' ? after : before);
    return i18n.t(`changes.description.${kind}`, { port, service: formatServiceGuess(port) });
  }
  return i18n.t(`changes.description.${kind}`, { before, after });
}
