import { useFocusEffect } from '@react-navigation/native';
import { type ReactNode, useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/shared/Button';
import { EmptyState } from '@/components/shared/EmptyState';
import { Screen } from '@/components/shared/Screen';
import { ScrollContent } from '@/components/shared/ScrollContent';
import { useStartTest } from '@/hooks/useStartTest';
import { useGetInternetConnectionQuery } from '@/store/api/toolsApi';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { cancelTest, clearOutcome } from '@/store/slices/internetTestSlice';
import type { TestKind } from '@/types/toolViews';

import { EarlierResults } from './EarlierResults';
import { TestFailureNotice } from './TestFailureNotice';
import { TestProgress, type TestProgressProps } from './TestProgress';
import { TOOL_ICONS } from './toolIcons';
import { ToolQueryView } from './ToolQueryView';

interface InternetTestLayoutProps {
  kind: TestKind;
  introduction: string;
  progress: TestProgressProps;
  children: ReactNode;
}

/** The controls and states that the speed and stability screens share. Leaving cancels the test. */
export function InternetTestLayout({
  kind,
  introduction,
  progress,
  children,
}: InternetTestLayoutProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const startTest = useStartTest(kind);
  const connectionQuery = useGetInternetConnectionQuery();
  const { isRunning, outcome } = useAppSelector((state) => state.internetTest[kind]);
  const isOffline = connectionQuery.data?.connectionType === 'none';
  const savedResultId = outcome?.kind === 'saved' ? outcome.result.id : undefined;
  const failure = outcome?.kind === 'failed' ? outcome.reason : null;

  useFocusEffect(useCallback(() => () => void dispatch(cancelTest()), [dispatch]));
  useEffect(() => () => void dispatch(clearOutcome(kind)), [dispatch, kind]);

  const startLabels = {
    idle: t('tools.test.run'),
    saved: t('tools.test.runAgain'),
    failed: t('common.retry'),
  };
  const footer = isRunning ? (
    <TestProgress {...progress} onCancel={() => dispatch(cancelTest())} />
  ) : (
    <Button
      label={startLabels[outcome?.kind ?? 'idle']}
      isDisabled={isOffline}
      onPress={startTest}
    />
  );

  return (
    <Screen
      title={t(`tools.names.${kind}`)}
      footer={connectionQuery.data && !connectionQuery.error && footer}
    >
      <ToolQueryView query={connectionQuery}>
        {() => (
          <ScrollContent>
            {isOffline ? (
              <TestFailureNotice reason="offline" />
            ) : (
              failure && <TestFailureNotice reason={failure} />
            )}
            {isRunning || savedResultId ? (
              children
            ) : (
              <EmptyState
                icon={TOOL_ICONS[kind]}
                title={t(`tools.${kind}.hint`)}
                message={introduction}
              />
            )}
            {!isRunning && <EarlierResults kind={kind} excludedId={savedResultId} />}
          </ScrollContent>
        )}
      </ToolQueryView>
    </Screen>
  );
}
