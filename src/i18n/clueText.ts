import type { Clue } from '@/types/clue';

import { i18n } from './index';
import { en } from './locales/en';

type KnownService = keyof typeof en.clues.service;

/** `_ipp._tcp` becomes `ipp`. UPnP service types are keys as they are. */
function findKnownService(serviceType: string): KnownService | null {
  const key = serviceType.replace(/^_|\._(tcp|udp)$/g, '');
  return Object.keys(en.clues.service).includes(key) ? (key as KnownService) : null;
}

export function formatClueValue({ kind, value }: Clue): string {
  const service = kind === 'service' ? findKnownService(value) : null;
  return service ? i18n.t(`clues.service.${service}`) : value;
}

/** What the clue is and where it came from, with the protocol last. */
export function describeClue({ kind, source }: Pick<Clue, 'kind' | 'source'>): string {
  if (source === 'reverseDns') return i18n.t('clues.routerName');
  if (source === 'oui') return i18n.t('clues.kind.vendor');
  return i18n.t('clues.withProtocol', {
    kind: i18n.t(`clues.kind.${kind}`),
    protocol: i18n.t(`clues.protocol.${source}`),
  });
}
