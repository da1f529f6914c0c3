import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { Column, PAGE_CONTENT_STYLE, ScreenBody, useDebouncedValue } from '@/components/common';
import { CatalogueRaceCard, RaceListHeader } from '@/components/races';
import { useIsOnline } from '@/hooks';
import { useRaceSearch, type RaceSearchQuery } from '@/hooks/useCatalogue';
import { SPACE } from '@/theme';
import { CacheNotice } from './CacheNotice';
import { RaceFilters, type RaceFiltersProps } from './RaceFilters';
import { SearchFooter } from './SearchFooter';

function SearchHeader({ search }: { search: RaceSearchQuery }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (!search.data?.races.length) return null;

  const { races, isFromCache } = search.data;
  const countText = t(search.hasNextPage ? 'races.finder.partialCount' : 'races.finder.count', {
    count: races.length,
  });
  return (
    <>
      {(isFromCache || !isOnline) && (
        <CacheNotice screen="finder" onRetry={() => void search.refetch()} />
      )}
      <RaceListHeader
        title={search.isPlaceholderData ? t('races.finder.searching') : countText}
        races={races}
      />
    </>
  );
}

export function RaceFinder({ filter, onFilterChange }: RaceFiltersProps): ReactNode {
  const search = useRaceSearch({ ...filter, q: useDebouncedValue(filter.q?.trim() || undefined) });
  const hasFilter = Object.values(filter).some(Boolean);

  function loadNextPage(): void {
    if (search.hasNextPage && !search.isFetching && !search.isError) void search.fetchNextPage();
  }

  return (
    <ScreenBody isScrollable={false}>
      <FlatList
        data={search.data?.races}
        renderItem={({ item }) => <CatalogueRaceCard race={item} />}
        ListHeaderComponent={
          <Column gap="sm">
            <RaceFilters filter={filter} onFilterChange={onFilterChange} />
            <SearchHeader search={search} />
          </Column>
        }
        ListFooterComponent={
          <SearchFooter
            search={search}
            onClear={hasFilter ? () => onFilterChange({}) : undefined}
          />
        }
        onEndReached={loadNextPage}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={[PAGE_CONTENT_STYLE, styles.list]}
      />
    </ScreenBody>
  );
}

const styles = StyleSheet.create({ list: { gap: SPACE.sm } });
