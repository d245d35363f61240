import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/shared/AppText';
import type { ButtonProps } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { Notice } from '@/components/shared/Notice';
import { useStartScan } from '@/hooks/useStartScan';
import type { Scan } from '@/types/scan';

import { ScanProgressBar } from './ScanProgressBar';

/** Explains a scan that is still running, ended early or may have missed devices. */
export function ScanNotices({ scan }: { scan: Scan }) {
  const { t } = useTranslation();
  const startScan = useStartScan();
  const { status, failureReason, hostsProbed, hostsTotal } = scan;
  const isManual = scan.trigger === 'manual';
  const buttons: ButtonProps[] = [{ label: t('scan.again'), onPress: startScan }];

  return (
    <>
      {status === 'running' && (
        <Card onPress={isManual ? startScan : undefined}>
          <AppText variant="strong">{t('scan.progress.remaining')}</AppText>
          {isManual && <ScanProgressBar />}
        </Card>
      )}
      {status === 'cancelled' && (
        <Notice
          tone="neutral"
          icon="stop-circle-outline"
          title={t('scan.cancelled.title')}
          message={t('scan.cancelled.message', { hostsProbed, hostsTotal })}
          buttons={buttons}
        />
      )}
      {failureReason && (
        <Notice
          tone="error"
          icon="alert-circle-outline"
          title={t(`scan.failure.${failureReason}.title`)}
          message={t(`scan.failure.${failureReason}.message`)}
          buttons={buttons}
        />
      )}
      {scan.hints.map((hint) => (
        <Notice
          key={hint}
          tone="info"
          icon="information-outline"
          title={t(`scan.hint.${hint}.title`)}
          message={t(`scan.hint.${hint}.message`)}
        />
      ))}
    </>
  );
}
