import { useNavigation } from '@react-navigation/native';
import type { ActivitySport } from '@taperline/domain/records';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import {
  Column,
  FailureMessage,
  ListRow,
  PAGE_CONTENT_STYLE,
  PendingContent,
  RowGroup,
  ScreenBody,
  StatusMessage,
  type MenuItem,
} from '@/components/common';
import { usePullToRefresh, useToday } from '@/hooks';
import { useActivityPages } from '@/hooks/useActivities';
import { SPACE } from '@/theme';
import { ActivityToolbar } from './ActivityToolbar';
import { ImportNotice } from './ImportNotice';
import { useActivityImport } from './useActivityImport';
import { WeekSection } from './WeekSection';

const INITIAL_WEEK_COUNT = 4;
const LIST_CONTENT_STYLE = { ...PAGE_CONTENT_STYLE, gap: SPACE.gutter };

function useAddActions(importFile: () => void): MenuItem[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return [
    {
      title: t('activities.list.importFile'),
      hint: t('activities.list.importHint'),
      icon: 'document-outline',
      onPress: importFile,
    },
    {
      title: t('activities.list.logByHand'),
      hint: t('activities.list.logHint'),
      icon: 'create-outline',
      onPress: () => navigation.navigate('ActivityForm'),
    },
    {
      title: t('connections.invitation'),
      hint: t('connections.invitationHint'),
      icon: 'watch-outline',
      onPress: () => navigation.navigate('Connections'),
    },
  ];
}

function FirstActivityPrompt({ addActions }: { addActions: readonly MenuItem[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap="md">
      <StatusMessage
        icon="pulse-outline"
        title={t('activities.list.emptyTitle')}
        message={t('activities.list.empty')}
      />
      <RowGroup>
        {addActions.map((action) => (
          <ListRow key={action.title} {...action} />
        ))}
      </RowGroup>
    </Column>
  );
}

export function ActivitiesView(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const refresh = usePullToRefresh();
  const [sport, setSport] = useState<ActivitySport>();
  const activityImport = useActivityImport();
  const addActions = useAddActions(activityImport.importFile);
  const source = useActivityPages(sport);
  const sections = source.data?.pages.flatMap(({ weeks, matchedWorkouts }) =>
    weeks.map((week) => ({ week, matchedWorkouts })),
  );

  function loadNextPage(): void {
    if (source.hasNextPage && !source.isFetching && !source.isFetchNextPageError)
      void source.fetchNextPage();
  }

  function renderEmptyList(): ReactNode {
    if (!source.data || source.isPlaceholderData)
      return <PendingContent source={source} skeletonHeights={[260, 260]} />;
    if (!sport) return <FirstActivityPrompt addActions={addActions} />;
    const action = { label: t('activities.list.showAll'), onPress: () => setSport(undefined) };
    return (
      <StatusMessage
        icon="pulse-outline"
        message={t('activities.list.emptySport')}
        action={action}
      />
    );
  }

  return (
    <ScreenBody isScrollable={false}>
      <ActivityToolbar sport={sport} addActions={addActions} onSportChange={setSport} />
      <ImportNotice state={activityImport.state} onDismiss={activityImport.dismissFailure} />
      <FlatList
        key={sport}
        data={sections}
        keyExtractor={({ week }) => week.startDate}
        renderItem={({ item }) => <WeekSection {...item} today={today} />}
        initialNumToRender={INITIAL_WEEK_COUNT}
        contentContainerStyle={LIST_CONTENT_STYLE}
        ListEmptyComponent={<Column fill>{renderEmptyList()}</Column>}
        ListFooterComponent={
          source.isFetchNextPageError ? (
            <FailureMessage onRetry={() => void source.fetchNextPage()} />
          ) : null
        }
        onEndReached={loadNextPage}
        {...refresh}
      />
    </ScreenBody>
  );
}
