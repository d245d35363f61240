import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { GroupedList } from '@/components/shared/GroupedList';
import { IconTile } from '@/components/shared/IconTile';
import { useAppSelector } from '@/store/hooks';
import type { DiscoveredHost } from '@/types/probe';

import { LiveHostRow } from './LiveHostRow';
import { ScanProgressBar } from './ScanProgressBar';

interface LiveHostListProps {
  gatewayIp: string | null;
  areCluesComplete: boolean;
}

export function LiveHostList({ gatewayIp, areCluesComplete }: LiveHostListProps) {
  const { t } = useTranslation();
  const hosts = useAppSelector((state) => state.scan.progress?.hosts) ?? [];

  return (
    <GroupedList<DiscoveredHost>
      header={
        <Card style={styles.summary}>
          <IconTile icon="radar" size={64} />
          <AppText variant="display" isCentered>
            {t('scan.progress.found', { count: hosts.length })}
          </AppText>
          <ScanProgressBar />
        </Card>
      }
      groups={[{ key: 'hosts', data: hosts }]}
      getKey={(host) => host.ip}
      renderRow={(host) => (
        <LiveHostRow
          host={host}
          isGateway={host.ip === gatewayIp}
          areCluesComplete={areCluesComplete}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: 10, padding: 20 },
});
