import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '@/components/common';
import { CatalogueRaceCard, RaceListHeader } from '@/components/races';
import { useRaceSearch } from '@/hooks/useCatalogue';

const SUGGESTION_COUNT = 3;

/** The next races in the catalogue. Without any it shows nothing: the Race Finder says why. */
export function RaceSuggestions(): ReactNode {
  const { t } = useTranslation();
  const races = useRaceSearch({}).data?.races.slice(0, SUGGESTION_COUNT) ?? [];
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
