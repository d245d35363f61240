import { useTranslation } from 'react-i18next';

import { QueryView } from '@/components/shared/QueryView';
import { Row } from '@/components/shared/Row';
import { RowGroup } from '@/components/shared/RowGroup';
import { Screen } from '@/components/shared/Screen';
import { ScrollContent } from '@/components/shared/ScrollContent';
import { ChannelReport } from '@/components/tools/ChannelReport';
import { SpeedReport } from '@/components/tools/SpeedReport';
import { StabilityReport } from '@/components/tools/StabilityReport';
import { TOOL_ICONS } from '@/components/tools/toolIcons';
import { WifiReport } from '@/components/tools/WifiReport';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useDeleteToolResult } from '@/hooks/useDeleteToolResult';
import { formatDayAndTime } from '@/i18n/dateText';
import { formatConnection } from '@/i18n/toolText';
import type { TabScreenProps } from '@/navigation/types';
import { useGetToolResultQuery } from '@/store/api/toolsApi';
import type { ToolResult } from '@/types/toolResult';

function ToolResultContent({ result }: { result: ToolResult }) {
  const { t } = useTranslation();
  const now = useCurrentTime();
  const { kind, payload } = result;
  const header = (
    <RowGroup>
      <Row
        icon={TOOL_ICONS[kind]}
        title={formatConnection(result)}
        details={[
          formatDayAndTime(result.at, now),
          'server' in payload && t('tools.test.server', { server: payload.server }),
        ]}
      />
    </RowGroup>
  );

  if (kind === 'channels') {
    const time = formatDayAndTime(payload.observedAt, now, 'inline');
    return (
      <ChannelReport
        header={header}
        survey={payload}
        ageText={t('tools.channels.observed', { time })}
      />
    );
  }
  return (
    <ScrollContent>
      {header}
      {kind === 'speed' && <SpeedReport speed={payload} />}
      {kind === 'stability' && <StabilityReport stability={payload} />}
      {kind === 'wifiInfo' && <WifiReport details={payload} />}
    </ScrollContent>
  );
}

export function ToolResultScreen({ navigation, route }: TabScreenProps<'ToolResult'>) {
  const { t } = useTranslation();
  const query = useGetToolResultQuery(route.params.resultId);
  const confirmDeletion = useDeleteToolResult(route.params.resultId);

  async function deleteAndClose() {
    if (await confirmDeletion()) navigation.goBack();
  }

  return (
    <Screen
      title={query.data && t(`tools.names.${query.data.kind}`)}
      actions={
        query.data && !query.error
          ? [
              {
                icon: 'delete-outline',
                label: t('history.deleteResult.action'),
                onPress: deleteAndClose,
              },
            ]
          : []
      }
    >
      <QueryView query={query}>{(result) => <ToolResultContent result={result} />}</QueryView>
    </Screen>
  );
}
