import { useTranslation } from 'react-i18next';

import { OptionSheet } from '@/components/shared/OptionSheet';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import type { Disclosure } from '@/hooks/useDisclosure';
import { usePagedItems } from '@/hooks/usePagedItems';
import { formatDayAndTime } from '@/i18n/dateText';
import { joinDetails } from '@/i18n/joinDetails';
import { useListScansInfiniteQuery } from '@/store/api/scansApi';

interface ScanPickerSheetProps {
  title: string;
  disclosure: Disclosure;
  /** Omit it to list the scans of every network. */
  networkId?: string;
  selectedScanId: string;
  onSelect: (scanId: string) => void;
}

export function ScanPickerSheet({
  title,
  disclosure,
  networkId,
  selectedScanId,
  onSelect,
}: ScanPickerSheetProps) {
  const { t } = useTranslation();
  const now = useCurrentTime();
  const { items, loadNextPage } = usePagedItems(useListScansInfiniteQuery({ networkId }));

  const options = items.map((scan) => ({
    key: scan.id,
    title: formatDayAndTime(scan.startedAt, now),
    details: [
      joinDetails(
        networkId === undefined && (scan.networkName ?? t('network.unknown')),
        t('device.count', { count: scan.deviceCount }),
        t(`scan.status.${scan.status}`),
      ),
    ],
    isChecked: scan.id === selectedScanId,
    onPress: () => onSelect(scan.id),
  }));

  return (
    <OptionSheet
      title={title}
      disclosure={disclosure}
      options={options}
      onEndReached={loadNextPage}
    />
  );
}
