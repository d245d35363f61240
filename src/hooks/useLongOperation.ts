import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { baseApi, type TAG_TYPES } from '@/store/api/baseApi';
import { useAppDispatch } from '@/store/hooks';
import type { Services } from '@/types/services';

import { useServices } from './useServices';
import { useShowMessage } from './useShowMessage';

/**
 * Replaces a mutation for a use case that lasts seconds, since a pending mutation delays every
 * invalidation. `runOperation` reports a rejection in the snackbar and then resolves to null.
 */
export function useLongOperation<Result, Argument = void>(
  operation: (services: Services, argument: Argument) => Promise<Result>,
  invalidatedTags: readonly (typeof TAG_TYPES)[number][] = [],
) {
  const { t } = useTranslation();
  const services = useServices();
  const dispatch = useAppDispatch();
  const showMessage = useShowMessage();
  const [isRunning, setIsRunning] = useState(false);

  async function runOperation(argument: Argument): Promise<Result | null> {
    setIsRunning(true);
    try {
      return await operation(services, argument);
    } catch {
      showMessage(t('errors.actionFailed'));
      return null;
    } finally {
      setIsRunning(false);
      dispatch(baseApi.util.invalidateTags([...invalidatedTags]));
    }
  }

  return [runOperation, { isRunning }] as const;
}
