import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import {
  decodeOutline,
  mergeRacePages,
  type RaceFilter,
  type RaceSummary,
} from '@taperline/domain/races';
import { MAX_NAME_LENGTH } from '@taperline/domain/records';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import {
  Badge,
  Button,
  Chip,
  Column,
  FailureMessage,
  Row,
  Skeleton,
  StatusMessage,
  useDebouncedValue,
} from '@/components/common';
import { TextBox } from '@/components/forms';
import { RACE_LIST_SKELETON, RaceListHeader, RaceSummaryCard } from '@/components/races';
import { fetchRacePage } from '@/services/racesApi';
import { SPACE } from '@/theme';
import { http } from '../session/session';

const EARLIEST_DATE = '1900-01-01';

interface RaceListProps {
  selectedId: string | undefined;
  onSelect: (id: string) => void;
  onCreate: () => void;
}

export function RaceList({ selectedId, onSelect, onCreate }: RaceListProps): ReactNode {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [includesPast, setIncludesPast] = useState(false);
  const filter: RaceFilter = {
    q: useDebouncedValue(searchText),
    from: includesPast ? EARLIEST_DATE : undefined,
  };
  const search = useInfiniteQuery({
    queryKey: ['races', filter],
    queryFn: ({ pageParam, signal }) =>
      fetchRacePage(http, { ...filter, cursor: pageParam }, signal),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (lastPage) => lastPage.nextCursor,
    placeholderData: keepPreviousData,
  });
  const races = mergeRacePages(search.data?.pages ?? []);
  const countKey = search.hasNextPage ? 'races.finder.partialCount' : 'races.finder.count';

  function renderRace(race: RaceSummary): ReactElement {
    return (
      <RaceSummaryCard
        race={race}
        outline={race.outline ? decodeOutline(race.outline) : undefined}
        isSelected={race.id === selectedId}
        onPress={() => onSelect(race.id)}
      >
        {!race.isDateConfirmed && <Badge tone="warning" label={t('races.dateUnconfirmed')} />}
      </RaceSummaryCard>
    );
  }

  function renderFooter(): ReactElement | null {
    if (search.isError) return <FailureMessage onRetry={() => void search.refetch()} />;
    if (search.isPending) return <Skeleton heights={RACE_LIST_SKELETON} />;
    if (races.length === 0) return <StatusMessage icon="search" message={t('admin.list.empty')} />;
    if (!search.hasNextPage) return null;
    return (
      <Button
        variant="surface"
        label={t('admin.list.more')}
        isBusy={search.isFetchingNextPage}
        onPress={() => search.fetchNextPage()}
      />
    );
  }

  return (
    <Column fill>
      <Column gap="sm" style={styles.controls}>
        <TextBox
          isLabelHidden
          icon="search"
          label={t('races.finder.search')}
          placeholder={t('races.finder.search')}
          maxLength={MAX_NAME_LENGTH}
          value={searchText}
          onChangeText={setSearchText}
        />
        <Row wrap gap="sm" justify="space-between">
          <Chip
            label={t('admin.list.includePast')}
            isSelected={includesPast}
            onPress={() => setIncludesPast(!includesPast)}
          />
          <Button icon="add" label={t('admin.editor.newRace')} onPress={onCreate} />
        </Row>
        {search.data && (
          <RaceListHeader title={t(countKey, { count: races.length })} races={races} />
        )}
      </Column>
      <FlatList
        data={races}
        renderItem={({ item }) => renderRace(item)}
        ListFooterComponent={renderFooter()}
        contentContainerStyle={styles.list}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  controls: { padding: SPACE.gutter, paddingBottom: SPACE.sm },
  list: { gap: SPACE.sm, paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.gutter },
});
