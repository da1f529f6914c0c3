import { useNavigation } from '@react-navigation/native';
import { decodeOutline, sumLegsBySport, type RaceSummary } from '@taperline/domain/races';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Icon, Row, SPORT_ICON_NAMES, Text } from '@/components/common';
import { useUnits } from '@/i18n/units';
import { RaceSummaryCard } from './RaceSummaryCard';

/** The most useful fact beside the date: an unconfirmed date, else the legs, else the ascent. */
function RaceHighlight({ race }: { race: RaceSummary }): ReactNode {
  const { t } = useTranslation();
  const units = useUnits();
  const totals = sumLegsBySport(race.disciplines);
  if (!race.isDateConfirmed) return <Badge tone="warning" label={t('races.dateUnconfirmed')} />;
  if (totals.length > 1) {
    return (
      <Row gap="sm">
        {totals.map(({ sport, km }) => (
          <Row key={sport} gap="xs">
            <Icon name={SPORT_ICON_NAMES[sport]} size={13} tone="secondary" />
            <Text variant="caption" tone="secondary">
              {units.formatValue('distance', km)}
            </Text>
          </Row>
        ))}
      </Row>
    );
  }
  if (race.ascentM === null) return null;
  return (
    <Text variant="caption" tone="secondary">
      {t('races.ascent', { ascent: units.formatQuantity('elevation', race.ascentM) })}
    </Text>
  );
}

export const CatalogueRaceCard = memo(function CatalogueRaceCard({
  race,
}: {
  race: RaceSummary;
}): ReactNode {
  const navigation = useNavigation();
  return (
    <RaceSummaryCard
      race={race}
      outline={race.outline ? decodeOutline(race.outline) : undefined}
      onPress={() => navigation.navigate('RaceDetail', { catalogueRaceId: race.id })}
    >
      <RaceHighlight race={race} />
    </RaceSummaryCard>
  );
});
