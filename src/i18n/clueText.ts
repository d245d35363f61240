import type { Clue } from '@/types/clue';

import { i18n } from './index';
import { en } from './locales/en';

function findKey<Table extends object>(table: Table, key: string): keyof Table | null {
  return Object.keys(table).includes(key) ? (key as keyof Table) : null;
}

/** `_ipp._tcp` has the key `ipp`. UPnP service types are keys as they are. */
function formatService(serviceType: string): string {
  const key = findKey(en.clues.service, serviceType.replace(/^_|\._(tcp|udp)$/g, ''));
  return key ? i18n.t(`clues.service.${key}`) : serviceType;
}

/** `category` is a HomeKit category number or a UPnP device type. */
function formatCategory(category: string): string {
  const key = findKey(en.clues.category, category);
  if (key) return i18n.t(`clues.category.${key}`);
  return /^\d+$/.test(category) ? i18n.t('clues.homeKitAccessory') : category;
}

export function formatClueValue({ kind, value }: Clue): string {
  if (kind === 'service') return formatService(value);
  return kind === 'category' ? formatCategory(value) : value;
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
