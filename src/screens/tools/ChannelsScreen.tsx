import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/shared/EmptyState';
import { LocationNotice } from '@/components/shared/LocationNotice';
import { Screen } from '@/components/shared/Screen';
import { ScrollContent } from '@/components/shared/ScrollContent';
import { ChannelReport } from '@/components/tools/ChannelReport';
import { SaveSnapshotButton } from '@/components/tools/SaveSnapshotButton';
import { TOOL_ICONS } from '@/components/tools/toolIcons';
import { ToolQueryView } from '@/components/tools/ToolQueryView';
import { CHANNELS_POLL_INTERVAL_MS } from '@/config/tools';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useFocusedPolling } from '@/hooks/useFocusedPolling';
import { formatAge } from '@/i18n/dateText';
import { useSurveyChannelsQuery } from '@/store/api/toolsApi';
import type { ChannelOutcome } from '@/types/toolViews';

function ChannelsContent({ outcome }: { outcome: ChannelOutcome }) {
  const { t } = useTranslation();
  const now = useCurrentTime();

  if (outcome.kind === 'available') {
    const age = formatAge(outcome.survey.observedAt, now);
    return <ChannelReport survey={outcome.survey} ageText={t('tools.channels.age', { age })} />;
  }
  return (
    <ScrollContent>
      {outcome.kind === 'locationRequired' ? (
        <LocationNotice title={t('tools.channels.locationRequired.title')} />
      ) : (
        <EmptyState
          icon={TOOL_ICONS.channels}
          tone="neutral"
          title={t(`tools.channels.${outcome.kind}.title`)}
          message={t(`tools.channels.${outcome.kind}.message`)}
        />
      )}
    </ScrollContent>
  );
}

export function ChannelsScreen() {
  const { t } = useTranslation();
  const query = useSurveyChannelsQuery(undefined, useFocusedPolling(CHANNELS_POLL_INTERVAL_MS));
  const survey = !query.error && query.data?.kind === 'available' ? query.data.survey : null;

  return (
    <Screen
      title={t('tools.names.channels')}
      footer={survey && <SaveSnapshotButton snapshot={{ kind: 'channels', payload: survey }} />}
    >
      <ToolQueryView query={query}>
        {(outcome) => <ChannelsContent outcome={outcome} />}
      </ToolQueryView>
    </Screen>
  );
}
