import { useFocusEffect } from '@react-navigation/native';
import { type ReactNode, useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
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

  useFocusEffect(useCallback(() => () => void dispatch(cancelTest()), [dispatch]));
  useEffect(() => () => void dispatch(clearOutcome(kind)), [dispatch, kind]);

  const startLabels = {
    idle: t('tools.test.run'),
    saved: t('tools.test.runAgain'),
    failed: t('common.retry'),
  };
  const button = isRunning ? (
    <Button
      variant="outlined"
      label={t('tools.test.cancel')}
      onPress={() => dispatch(cancelTest())}
    />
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
      footer={connectionQuery.data && !connectionQuery.error && button}
    >
      <ToolQueryView query={connectionQuery}>
        {() => (
          <ScrollContent>
            {isOffline && <TestFailureNotice reason="offline" />}
            {!isOffline && outcome?.kind === 'failed' && (
              <TestFailureNotice reason={outcome.reason} />
            )}
            {!isRunning && !outcome && <AppText color="secondaryText">{introduction}</AppText>}
            {isRunning && <TestProgress {...progress} />}
            {children}
            {!isRunning && <EarlierResults kind={kind} excludedId={savedResultId} />}
          </ScrollContent>
        )}
      </ToolQueryView>
    </Screen>
  );
}
