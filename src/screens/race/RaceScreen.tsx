import { countDaysBetween } from '@taperline/domain/dates';
import { isRaceOpen } from '@taperline/domain/races';
import type { PlannedRace } from '@taperline/domain/records';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, TitleBar, UnavailableScreen } from '@/components/common';
import { useRecord, useToday } from '@/hooks';
import { formatCalendarDate } from '@/i18n/dates';
import { formatRaceDate } from '@/i18n/races';
import { joinFacts } from '@/i18n/text';
import type { ScreenProps } from '@/navigation/routes';
import { RaceMenuButton } from './RaceMenuButton';
import { RaceStatusBanner } from './RaceStatusBanner';
import { RaceTabs, type RaceTab } from './RaceTabs';

const SKELETON_HEIGHTS = [44, 120, 200];

function RaceTitleBar({ race, onBack }: { race: PlannedRace; onBack: () => void }): ReactNode {
  const { t } = useTranslation();
  const dayCount = countDaysBetween(useToday(), race.date);
  const subtitle =
    dayCount < 0 || !isRaceOpen(race)
      ? formatCalendarDate(race.date, 'weekdayDateYear')
      : joinFacts(formatRaceDate(race), t('common.daysToGo', { count: dayCount }));
  return (
    <TitleBar title={race.name} subtitle={subtitle} onBack={onBack}>
      <RaceMenuButton race={race} />
    </TitleBar>
  );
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

  if (!race)
    return (
      <UnavailableScreen
        title={t('race.title')}
        source={raceQuery}
        skeletonHeights={SKELETON_HEIGHTS}
      />
    );
  return (
    <Screen>
      <RaceTitleBar race={race} onBack={navigation.goBack} />
      <RaceStatusBanner race={race} />
      <RaceTabs
        race={race}
        tabs={tabs}
        selectedName={tab}
        onSelect={(name) => navigation.setParams({ tab: name })}
      />
    </Screen>
  );
}
