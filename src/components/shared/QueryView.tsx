import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { getErrorCode } from '@/store/api/baseApi';
import { spacing } from '@/theme/spacing';
import { useColors } from '@/theme/ThemeProvider';

import { ErrorState } from './ErrorState';

interface QueryState<Data> {
  data?: Data;
  error?: unknown;
  refetch: () => unknown;
}

/** The loading or error state of a query. */
export function QueryFallback({ query }: { query: QueryState<unknown> }) {
  const { t } = useTranslation();
  const colors = useColors();
  if (query.error) return <ErrorState code={getErrorCode(query.error)} onRetry={query.refetch} />;
  return (
    <ActivityIndicator
      size="large"
      color={colors.primary}
      aria-label={t('common.loading')}
      style={styles.indicator}
    />
  );
}

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  children: (data: Data) => ReactNode;
}

export function QueryView<Data>({ query, children }: QueryViewProps<Data>) {
  if (query.error || query.data === undefined) return <QueryFallback query={query} />;
  return children(query.data);
}

const styles = StyleSheet.create({
  indicator: { flexGrow: 1, padding: spacing.lg },
});
