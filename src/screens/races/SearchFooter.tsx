import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Column, FailureMessage, Skeleton, StatusMessage, Text } from '@/components/common';
import { RACE_LIST_SKELETON } from '@/components/races';
import { useIsOnline } from '@/hooks';
import type { RaceSearchQuery } from '@/hooks/useCatalogue';
import { SPACE } from '@/theme';

interface SearchFooterProps {
  search: RaceSearchQuery;
  /** Omit when no filter is set. */
  onClear?: () => void;
}

/** What follows the races that `search` has found: a skeleton, a failure or the end of the list. */
export function SearchFooter({ search, onClear }: SearchFooterProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const isEmpty = !search.data?.races.length;
  const isServerUnreachable = isOnline && search.data?.isFromCache;

  if (isEmpty && search.isFetching) return <Skeleton heights={RACE_LIST_SKELETON} />;
  if (search.isError || (isEmpty && isServerUnreachable)) {
    const retry = search.isFetchNextPageError ? search.fetchNextPage : search.refetch;
    return <FailureMessage message={t('races.finder.failed')} onRetry={() => void retry()} />;
  }
  if (search.hasNextPage) return <Skeleton heights={RACE_LIST_SKELETON.slice(0, 1)} />;
  return (
    <Column gap="sm">
      {isEmpty ? (
        <StatusMessage
          icon={isOnline ? 'search' : 'cloud-offline-outline'}
          {...t(`races.finder.${isOnline ? 'empty' : 'emptyOffline'}`, { returnObjects: true })}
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

const styles = StyleSheet.create({ missingRace: { marginTop: SPACE.md } });
