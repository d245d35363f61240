import { useTranslation } from 'react-i18next';

import type { IconButtonProps } from '@/components/shared/IconButton';
import { useAppNavigation } from '@/hooks/useAppNavigation';

/** The action that opens Reports with `scanId` selected. */
export function useReportAction(scanId: string): IconButtonProps {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return {
    icon: 'share-variant',
    label: t('reports.open'),
    onPress: () => navigation.navigate('Reports', { scanId }),
  };
}
