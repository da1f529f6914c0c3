import { useNavigation } from '@react-navigation/native';
import type { RaceSummary } from '@taperline/domain/races';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import {
  Button,
  Column,
  FailureMessage,
  Notice,
  PAGE_CONTENT_STYLE,
  ScreenBody,
  Skeleton,
  StatusMessage,
  Text,
  useDebouncedValue,
} from '@/components/common';
import { CatalogueRaceCard, RACE_LIST_SKELETON, RaceListHeader } from '@/components/races';
import { useIsOnline } from '@/hooks';
import { useRaceSearch } from '@/hooks/useCatalogue';
import { SPACE } from '@/theme';
import { RaceFilters, type RaceFiltersProps } from './RaceFilters';

function ResultsHeader({ races, hasMore }: { races: RaceSummary[]; hasMore: boolean }): ReactNode {
  const { t } = useTranslation();
  const title = t(hasMore ? 'races.finder.partialCount' : 'races.finder.count', {
    count: races.length,
  });
  return <RaceListHeader title={title} races={races} />;
}

function ResultsEnd({ isEmpty, onClear }: { isEmpty: boolean; onClear?: () => void }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Column gap="sm">
      {isEmpty ? (
        <StatusMessage
          icon="search"
          title={t('races.finder.emptyTitle')}
          message={t('races.finder.empty')}
          action={onClear && { label: t('races.finder.clearFilters'), onPress: onClear }}
        />
      ) : (
        <Text variant="caption" tone="secondary" align="center" style={styles.missingRace}>
          {t('races.finder.missingRace')}
        </Text>
      )}
      <Button
        variant="surface"
        icon="add"
        label={t('races.mine.addCustom')}
        onPress={() => navigation.navigate('RaceForm')}
      />
    </Column>
  );
}

export function RaceFinder({ filter, onFilterChange }: RaceFiltersProps): ReactNode {
  const { t } = useTranslation();
  const search = useRaceSearch({ ...filter, q: useDebouncedValue(filter.q?.trim() || undefined) });
  const isOffline = !useIsOnline() || search.data?.isFromCache;
  const races = search.data?.races ?? [];
  const hasFilter = Object.values(filter).some(Boolean);

  function loadNextPage(): void {
    if (search.hasNextPage && !search.isFetching && !search.isError) void search.fetchNextPage();
  }

  function renderFooter(): ReactNode {
    if (search.isError) {
      const retry = search.isFetchNextPageError ? search.fetchNextPage : search.refetch;
      return <FailureMessage message={t('races.finder.failed')} onRetry={() => void retry()} />;
    }
    if (search.isPending) return <Skeleton heights={RACE_LIST_SKELETON} />;
    if (search.hasNextPage) return <Skeleton heights={RACE_LIST_SKELETON.slice(0, 1)} />;
    return (
      <ResultsEnd
        isEmpty={races.length === 0}
        onClear={hasFilter ? () => onFilterChange({}) : undefined}
      />
    );
  }

  return (
    <ScreenBody isScrollable={false}>
      <FlatList
        data={races}
        renderItem={({ item }) => <CatalogueRaceCard race={item} />}
        ListHeaderComponent={
          <Column gap="sm">
            <RaceFilters filter={filter} onFilterChange={onFilterChange} />
            {isOffline && (
              <Notice
                tone="warning"
                icon="cloud-offline-outline"
                message={t('races.finder.offline')}
              />
            )}
            {races.length > 0 && <ResultsHeader races={races} hasMore={search.hasNextPage} />}
          </Column>
        }
        ListFooterComponent={<>{renderFooter()}</>}
        onEndReached={loadNextPage}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={[PAGE_CONTENT_STYLE, styles.list]}
      />
    </ScreenBody>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACE.sm },
  missingRace: { marginTop: SPACE.md },
});
