import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/shared/EmptyState';
import { Footnote } from '@/components/shared/Footnote';
import { GroupedList } from '@/components/shared/GroupedList';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { formatDay } from '@/i18n/dateText';
import type { Change } from '@/types/scan';
import type { ChangeEntry, ScanComparison } from '@/types/scanViews';

import { ChangeRow } from './ChangeRow';

const CHANGE_GROUPS = ['added', 'missing', 'renamed', 'ipChanged', 'ports'] as const;

const GROUP_BY_KIND: Record<Change['kind'], (typeof CHANGE_GROUPS)[number]> = {
  added: 'added',
  returned: 'added',
  missing: 'missing',
  renamed: 'renamed',
  ipChanged: 'ipChanged',
  portOpened: 'ports',
  portClosed: 'ports',
};

export function ChangeList({
  comparison,
  header,
}: {
  comparison: ScanComparison;
  header: ReactNode;
}) {
  const { t } = useTranslation();
  const now = useCurrentTime();
  const { before, after, changes } = comparison;
  const isPartial = before.status !== 'completed' || after.status !== 'completed';
  const emptyKey = before.id === after.id ? 'sameScan' : 'none';

  const groups = CHANGE_GROUPS.map((key) => ({
    key,
    title: t(`changes.group.${key}`),
    data: changes.filter(({ kind }) => GROUP_BY_KIND[kind] === key),
  }));

  function renderChange(change: ChangeEntry) {
    const day = formatDay(change.device.firstSeen, now, 'inline');
    return (
      <ChangeRow
        isGrouped
        change={change}
        detail={change.kind === 'returned' && t('changes.knownSince', { day })}
      />
    );
  }

  return (
    <GroupedList
      header={header}
      groups={groups}
      getKey={(change) => [change.deviceId, change.kind, change.before, change.after].join()}
      renderRow={renderChange}
      emptyState={
        <EmptyState
          icon="equal"
          title={t(`changes.${emptyKey}.title`)}
          message={t(`changes.${emptyKey}.message`)}
        />
      }
      footer={isPartial && <Footnote text={t('changes.partial')} />}
    />
  );
}
