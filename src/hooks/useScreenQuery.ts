import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';
import { refetchStaleRecordQueries } from './recordInvalidation';
import { useRecordQuery, type RecordQueryOptions } from './useRecords';

/**
 * Returns an `enabled` option that postpones a record query's refetch until its screen has focus.
 * It is a callback, so that a change of focus renders nothing.
 */
export function useEnabledWhileFocused(): () => boolean {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  useFocusEffect(useCallback(() => void refetchStaleRecordQueries(queryClient), [queryClient]));
  return () => navigation.isFocused();
}

/**
 * A `useRecordQuery` that delays no write while its screen is hidden. `data` can be outdated for a
 * moment after the screen regains focus, so do not take a form's initial values from it.
 */
export function useScreenQuery<Data>(
  options: Omit<RecordQueryOptions<Data>, 'enabled'>,
): UseQueryResult<Data> {
  return useRecordQuery({ ...options, enabled: useEnabledWhileFocused() });
}
