import { type BaseQueryApi, createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';

import { AppError, type ErrorCode } from '@/types/errors';
import type { Page } from '@/types/page';
import type { Services } from '@/types/services';

export interface QueryError {
  errorCode: ErrorCode;
  message: string;
}

/** One edit can change names, counts and badges anywhere, so all saved scan data shares a tag. */
export const TAG_TYPES = ['Inventory', 'Wifi', 'Permissions', 'Settings', 'Entitlement'] as const;

/**
 * Invalidation waits until no endpoint is pending. An operation that lasts seconds, such as a
 * scan, is therefore a thunk in `slices/` and not an endpoint.
 */
export const baseApi = createApi({
  baseQuery: fakeBaseQuery<QueryError>(),
  tagTypes: TAG_TYPES,
  endpoints: () => ({}),
});

function serializeError(error: unknown): QueryError {
  return {
    errorCode: error instanceof AppError ? error.code : 'unexpected',
    message: String(error),
  };
}

type QueryFn<Result, Argument> = (
  argument: Argument,
  api: BaseQueryApi,
) => Promise<{ data: Result } | { error: QueryError }>;

/** Adapts a use case to an endpoint's `queryFn`. `Services` is the store's thunk argument. */
export function createQueryFn<Result, Argument = void>(
  operation: (services: Services, argument: Argument) => Promise<Result>,
): QueryFn<NoInfer<Result>, NoInfer<Argument>> {
  return async (argument, api) => {
    try {
      const result = await operation(api.extra as Services, argument);
      // RTK Query rejects `undefined` as data.
      return { data: (result ?? null) as Result };
    } catch (error) {
      return { error: serializeError(error) };
    }
  };
}

export function getErrorCode(error: unknown): ErrorCode {
  return (error as Partial<QueryError> | undefined)?.errorCode ?? 'unexpected';
}

/** Adapts a use case that returns one page to the definition of an infinite query. */
export function definePagedQuery<Item, Filter>(
  listPage: (services: Services, argument: Filter & { offset: number }) => Promise<Page<Item>>,
) {
  return {
    infiniteQueryOptions: {
      initialPageParam: 0,
      getNextPageParam: (lastPage: Page<Item>) => lastPage.nextOffset,
    },
    queryFn: createQueryFn((services, argument: { queryArg: Filter; pageParam: number }) =>
      listPage(services, { ...argument.queryArg, offset: argument.pageParam }),
    ),
  };
}
