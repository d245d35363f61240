import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/shared/Screen';
import { ScrollContent } from '@/components/shared/ScrollContent';
import { ChannelsCard } from '@/components/tools/ChannelsCard';
import { SpeedCard } from '@/components/tools/SpeedCard';
import { TestFailureNotice } from '@/components/tools/TestFailureNotice';
import { ToolQueryView } from '@/components/tools/ToolQueryView';
import { ToolRows } from '@/components/tools/ToolRows';
import { useGetInternetConnectionQuery } from '@/store/api/toolsApi';

export function ToolsScreen() {
  const { t } = useTranslation();
  const query = useGetInternetConnectionQuery();
  const isOffline = query.data?.connectionType === 'none';

  return (
    <Screen title={t('common.tabs.Tools')} navigationIcon="none">
      <ToolQueryView query={query}>
        {() => (
          <ScrollContent>
            {isOffline && <TestFailureNotice reason="offline" />}
            <SpeedCard isOffline={isOffline} />
            <ChannelsCard />
            <ToolRows isOffline={isOffline} />
          </ScrollContent>
        )}
      </ToolQueryView>
    </Screen>
  );
}
