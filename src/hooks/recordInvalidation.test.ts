import { QueryClient, QueryObserver } from '@tanstack/react-query';
import { beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { refetchStaleRecordQueries, refreshRecordQueries } from './recordInvalidation';

let queryClient;

beforeEach(() => {
  queryClient = new QueryClient();
});

function observeQuery(kind, queryFn, enabled = () => true) {
  const observer = new QueryObserver(queryClient, {
    queryKey: [kind],
    queryFn,
    enabled,
    staleTime: Infinity,
    meta: { recordKinds: [kind] },
  });
  onTestFinished(observer.subscribe(vi.fn()));
  return observer;
}

it.each([
  ['workout', 'workout', 'new'],
  ['checklistItem', 'plannedRace', 'new'],
  ['workout', 'profile', 'old'],
])(
  'a query of %s, after a change of %s, holds the %s result',
  async (queryKind, changedKind, expected) => {
    const observer = observeQuery(
      queryKind,
      vi.fn().mockResolvedValueOnce('old').mockResolvedValue('new'),
    );
    await vi.waitUntil(() => observer.getCurrentResult().isSuccess);

    await refreshRecordQueries(queryClient, new Set([changedKind]));

    expect(observer.getCurrentResult().data).toBe(expected);
  },
);

it('restarts a first fetch that began before the change', async () => {
  const observer = observeQuery(
    'workout',
    vi.fn().mockResolvedValueOnce('old').mockResolvedValue('new'),
  );

  await refreshRecordQueries(queryClient, new Set(['workout']));

  expect(observer.getCurrentResult().data).toBe('new');
});

it('drops the result of an unmounted query', async () => {
  await queryClient.prefetchQuery({
    queryKey: ['workout'],
    queryFn: () => 'old',
    meta: { recordKinds: ['workout'] },
  });

  await refreshRecordQueries(queryClient, new Set(['workout']));

  expect(queryClient.getQueryData(['workout'])).toBeUndefined();
});

describe('a query that is disabled during a change', () => {
  let isEnabled;
  let observer;

  beforeEach(async () => {
    isEnabled = true;
    const queryFn = vi.fn().mockResolvedValueOnce('old').mockResolvedValue('new');
    observer = observeQuery('workout', queryFn, () => isEnabled);
    await vi.waitUntil(() => observer.getCurrentResult().isSuccess);
    isEnabled = false;
    await refreshRecordQueries(queryClient, new Set(['workout']));
  });

  it('keeps its result while it stays disabled', async () => {
    await refetchStaleRecordQueries(queryClient);

    expect(queryClient.getQueryData(['workout'])).toBe('old');
  });

  it('is refetched once it is enabled', async () => {
    isEnabled = true;

    await refetchStaleRecordQueries(queryClient);

    expect(observer.getCurrentResult().data).toBe('new');
  });
});
