import { orderBy, uniqBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { CLUE_SOURCE_ICONS } from '@/components/device/deviceIcons';
import { EmptyState } from '@/components/shared/EmptyState';
import { Footnote } from '@/components/shared/Footnote';
import { GroupedList } from '@/components/shared/GroupedList';
import { QueryView } from '@/components/shared/QueryView';
import { Row } from '@/components/shared/Row';
import { Screen } from '@/components/shared/Screen';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { describeClue, formatClueValue } from '@/i18n/clueText';
import { formatDayAndTime } from '@/i18n/dateText';
import type { TabScreenProps } from '@/navigation/types';
import { useGetDeviceDetailQuery } from '@/store/api/devicesApi';
import type { ClueKind } from '@/types/clue';
import type { DeviceClue } from '@/types/device';

const CLUE_GROUPS = ['names', 'product', 'identifiers', 'services'] as const;

const GROUP_BY_KIND: Record<ClueKind, (typeof CLUE_GROUPS)[number]> = {
  friendlyName: 'names',
  hostname: 'names',
  workgroup: 'names',
  model: 'product',
  manufacturer: 'product',
  vendor: 'product',
  category: 'product',
  stableId: 'identifiers',
  macAddress: 'identifiers',
  service: 'services',
  software: 'services',
  pageTitle: 'services',
  realm: 'services',
};

/** Omits `serviceType`, so a value that several Bonjour services repeat is listed once. */
function getDisplayKey({ source, kind, value }: DeviceClue): string {
  return `${source}:${kind}:${value}`;
}

export function DeviceCluesScreen({ route }: TabScreenProps<'DeviceClues'>) {
  const { t } = useTranslation();
  const now = useCurrentTime();
  const query = useGetDeviceDetailQuery(route.params.deviceId);

  function groupClues(clues: DeviceClue[]) {
    const distinctClues = uniqBy(orderBy(clues, ['lastSeen'], ['desc']), getDisplayKey);
    return CLUE_GROUPS.map((key) => ({
      key,
      title: t(`clues.group.${key}`),
      data: distinctClues.filter((clue) => GROUP_BY_KIND[clue.kind] === key),
    }));
  }

  return (
    <Screen title={t('clues.title')}>
      <QueryView query={query}>
        {(device) => (
          <GroupedList
            groups={groupClues(device.clues)}
            getKey={getDisplayKey}
            renderRow={(clue) => (
              <Row
                icon={CLUE_SOURCE_ICONS[clue.source]}
                iconTone={clue.lastSeen === device.lastSeen ? 'primary' : 'neutral'}
                title={formatClueValue(clue)}
                details={[
                  describeClue(clue),
                  t('device.lastSeen', { time: formatDayAndTime(clue.lastSeen, now, 'inline') }),
                ]}
                chips={clue.isConfirmed ? [] : [{ label: t('clues.unconfirmed'), tone: 'warning' }]}
              />
            )}
            emptyState={
              <EmptyState
                icon="magnify"
                title={t('clues.empty.title')}
                message={t('clues.empty.message')}
              />
            }
            footer={<Footnote text={t('clues.footnote')} />}
          />
        )}
      </QueryView>
    </Screen>
  );
}
