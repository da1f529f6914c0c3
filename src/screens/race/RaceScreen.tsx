import { countDaysBetween } from '@taperline/domain/dates';
import type { PlannedRace } from '@taperline/domain/records';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PendingContent, Screen, ScreenBody, StatusMessage, TitleBar } from '@/components/common';
import { useRecord, useToday } from '@/hooks';
import { formatCalendarDate } from '@/i18n/dates';
import type { ScreenProps } from '@/navigation/routes';
import { RaceTabs, type RaceTab } from './RaceTabs';

function RaceTitleBar({ race, onBack }: { race: PlannedRace; onBack: () => void }): ReactNode {
  const { t } = useTranslation();
  const dayCount = countDaysBetween(useToday(), race.date);
  const subtitle =
    dayCount < 0
      ? formatCalendarDate(race.date, 'weekdayDateYear')
      : `${formatCalendarDate(race.date)} · ${t('common.daysToGo', { count: dayCount })}`;
  return <TitleBar title={race.name} subtitle={subtitle} onBack={onBack} />;
}

export function RaceScreen({
  navigation,
  route,
  tabs,
}: ScreenProps<'Race'> & { tabs: readonly RaceTab[] }): ReactNode {
  const { t } = useTranslation();
  const { raceId, tab = 'plan' } = route.params;
  const raceQuery = useRecord('plannedRace', raceId);
  const race = raceQuery.data;

  if (!race) {
    return (
      <Screen>
        <TitleBar title={t('race.title')} onBack={navigation.goBack} />
        <ScreenBody>
          {race === null ? (
            <StatusMessage icon="flag-outline" message={t('race.removed')} />
          ) : (
            <PendingContent source={raceQuery} skeletonHeights={[44, 120, 220]} />
          )}
        </ScreenBody>
      </Screen>
    );
  }
  return (
    <Screen>
      <RaceTitleBar race={race} onBack={navigation.goBack} />
      <RaceTabs
        race={race}
        tabs={tabs}
        selectedName={tab}
        onSelect={(name) => navigation.setParams({ tab: name })}
      />
    </Screen>
  );
}
