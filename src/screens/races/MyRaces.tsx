import { useNavigation } from '@react-navigation/native';
import { isRaceOpen } from '@taperline/domain/races';
import type { PlannedRace } from '@taperline/domain/records';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet } from 'react-native';
import {
  AsyncContent,
  Button,
  Column,
  PAGE_CONTENT_STYLE,
  ScreenBody,
  StatusMessage,
  Text,
} from '@/components/common';
import { RACE_LIST_SKELETON } from '@/components/races';
import { usePullToRefresh, useRecords } from '@/hooks';
import { useCourseCredits } from '@/hooks/useRaces';
import { SPACE } from '@/theme';
import { PlannedRaceCard } from './PlannedRaceCard';

interface RaceSection {
  key: 'upcoming' | 'past';
  data: PlannedRace[];
}

/** Expects `races` in date order. Races with an outcome are listed latest first. */
function buildSections(races: readonly PlannedRace[]): RaceSection[] {
  const sections: RaceSection[] = [
    { key: 'upcoming', data: races.filter(isRaceOpen) },
    { key: 'past', data: races.filter((race) => !isRaceOpen(race)).reverse() },
  ];
  return sections.filter((section) => section.data.length > 0);
}

/** Credits the courses that the thumbnails show. */
function CourseCreditLine(): ReactNode {
  const { t } = useTranslation();
  const credit = useCourseCredits().join(', ');
  if (!credit) return null;
  return (
    <Text variant="micro" tone="muted" align="right">
      {t('races.finder.routeCredit', { credit })}
    </Text>
  );
}

export function MyRaces({ onFindRace }: { onFindRace: () => void }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const races = useRecords('plannedRace', { orderBy: 'date' });
  const refresh = usePullToRefresh();
  return (
    <ScreenBody
      isScrollable={false}
      footer={
        <Button
          variant="surface"
          icon="add"
          label={t('races.mine.addCustom')}
          onPress={() => navigation.navigate('RaceForm')}
        />
      }
    >
      <SectionList
        {...refresh}
        sections={buildSections(races.data ?? [])}
        stickySectionHeadersEnabled={false}
        renderSectionHeader={({ section }) => (
          <Text variant="eyebrow" tone="muted" role="heading">
            {t(`races.mine.${section.key}`)}
          </Text>
        )}
        renderItem={({ item }) => <PlannedRaceCard race={item} />}
        ListFooterComponent={CourseCreditLine}
        ListEmptyComponent={
          <Column>
            <AsyncContent source={races} skeletonHeights={RACE_LIST_SKELETON}>
              {() => (
                <StatusMessage
                  icon="flag-outline"
                  title={t('races.mine.emptyTitle')}
                  message={t('races.mine.empty')}
                  action={{ label: t('races.mine.find'), onPress: onFindRace }}
                />
              )}
            </AsyncContent>
          </Column>
        }
        contentContainerStyle={[PAGE_CONTENT_STYLE, styles.list]}
      />
    </ScreenBody>
  );
}

const styles = StyleSheet.create({ list: { gap: SPACE.sm } });
