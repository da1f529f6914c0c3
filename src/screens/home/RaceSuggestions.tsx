import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Row, Text } from '@/components/common';
import { CatalogueRaceCard } from '@/components/races';
import { useRaceSearch } from '@/hooks/useCatalogue';

const SUGGESTION_COUNT = 3;

/** The next races in the catalogue. Without any it shows nothing: the Race Finder says why. */
export function RaceSuggestions(): ReactNode {
  const { t } = useTranslation();
  const races = useRaceSearch({}).data?.races.slice(0, SUGGESTION_COUNT) ?? [];
  if (races.length === 0) return null;
  const credits = new Set(races.flatMap((race) => race.outlineCredit ?? []));
  return (
    <Column gap="sm">
      <Row wrap justify="space-between">
        <Text variant="eyebrow" tone="muted" role="heading">
          {t('home.noRace.comingUp')}
        </Text>
        <Text variant="micro" tone="muted">
          {[...credits].join(', ')}
        </Text>
      </Row>
      {races.map((race) => (
        <CatalogueRaceCard key={race.id} race={race} />
      ))}
    </Column>
  );
}
