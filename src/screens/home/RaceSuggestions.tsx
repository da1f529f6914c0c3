import { sort } from 'd3-array';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '@/components/common';
import { CatalogueRaceCard, RaceListHeader } from '@/components/races';
import { useProfile } from '@/hooks';
import { useRaceSearch } from '@/hooks/useCatalogue';

const SUGGESTION_COUNT = 3;

/**
 * The next catalogue races: first those in the athlete's sports, then those with a course. Shows
 * nothing if none could be loaded.
 */
export function RaceSuggestions(): ReactNode {
  const { t } = useTranslation();
  const { sports } = useProfile();
  const upcomingRaces = useRaceSearch({}).data?.races ?? [];
  const races = sort(
    upcomingRaces,
    (race) => (sports.includes(race.sport) ? 0 : 1),
    (race) => (race.outline ? 0 : 1),
  ).slice(0, SUGGESTION_COUNT);
  if (races.length === 0) return null;
  return (
    <Column gap="sm">
      <RaceListHeader title={t('home.noRace.comingUp')} races={races} />
      {races.map((race) => (
        <CatalogueRaceCard key={race.id} race={race} />
      ))}
    </Column>
  );
}
