import type { ReactNode } from 'react';
import { Skeleton } from './Skeleton';
import { FailureMessage } from './StatusMessage';

/** The part of a query result that rendering needs. */
export interface Loadable<Data> {
  data: Data | undefined;
  isError: boolean;
  refetch: () => unknown;
}

/** Combines `sources` into one that has data once each of them has. */
export function combineLoadables<Data extends object>(sources: {
  [Name in keyof Data]: Loadable<Data[Name]>;
}): Loadable<Data> {
  const entries = Object.entries<Loadable<unknown>>(sources);
  const isLoaded = entries.every(([, source]) => source.data !== undefined);
  const data = Object.fromEntries(entries.map(([name, source]) => [name, source.data])) as Data;
  return {
    data: isLoaded ? data : undefined,
    isError: entries.some(([, source]) => source.isError),
    refetch: () => Promise.all(entries.map(([, source]) => source.refetch())),
  };
}

interface PendingContentProps<Data> {
  source: Loadable<Data>;
  skeletonHeights: readonly number[];
  errorMessage?: string;
}

/** What to show while `source` has no data: its skeleton, or its failure with a retry. */
export function PendingContent({
  source,
  skeletonHeights,
  errorMessage,
}: PendingContentProps<unknown>): ReactNode {
  if (!source.isError) return <Skeleton heights={skeletonHeights} />;
  return <FailureMessage message={errorMessage} onRetry={() => void source.refetch()} />;
}

export function AsyncContent<Data>({
  children,
  ...props
}: PendingContentProps<Data> & { children: (data: Data) => ReactNode }): ReactNode {
  const { data } = props.source;
  return data === undefined ? <PendingContent {...props} /> : children(data);
}
