import { useTranslation } from 'react-i18next';

import { Row } from '@/components/shared/Row';
import { RowGroup } from '@/components/shared/RowGroup';
import { Section } from '@/components/shared/Section';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { describeOrigin, describeToolResult } from '@/i18n/toolText';
import { useListRecentToolResultsQuery } from '@/store/api/toolsApi';
import type { TestKind } from '@/types/toolViews';

export function EarlierResults({ kind, excludedId }: { kind: TestKind; excludedId?: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const now = useCurrentTime();
  const results = useListRecentToolResultsQuery(kind).data?.filter(({ id }) => id !== excludedId);
  if (!results?.length) return null;

  return (
    <Section title={t('tools.test.earlierResults')}>
      <RowGroup>
        {results.map((result) => (
          <Row
            key={result.id}
            title={describeToolResult(result)}
            details={[describeOrigin(result, now)]}
            onPress={() => navigation.navigate('ToolResult', { resultId: result.id })}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
