import { isDrink } from '@taperline/domain/nutrition';
import type { PacedLeg } from '@taperline/domain/pacing';
import type { RaceCardRow } from '@taperline/domain/raceCard';
import { getRaceStart } from '@taperline/domain/races';
import type { PlannedRace } from '@taperline/domain/records';
import { formatClockTime, formatMinutes } from '@taperline/domain/units';
import { addSeconds } from 'date-fns/addSeconds';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Figure, Row, Text } from '@/components/common';
import { formatProductCounts } from '@/i18n/fuel';
import { formatLegName, formatRaceClock } from '@/i18n/races';
import { joinFacts } from '@/i18n/text';
import { useUnits } from '@/i18n/units';
import type { CardLayout } from './layouts';

interface WaypointRowProps {
  race: PlannedRace;
  legs: readonly PacedLeg[];
  row: RaceCardRow;
  layout: CardLayout;
  showsSeconds: boolean;
}

export function WaypointRow({
  race,
  legs,
  row,
  layout,
  showsSeconds,
}: WaypointRowProps): ReactNode {
  const { t } = useTranslation();
  const units = useUnits();
  const { kind, legIndex, km, elapsedSec, cutoffMin } = row;
  const start = layout.showsTimeOfDay ? getRaceStart(race) : null;

  function formatLocalTime(raceSec: number): string | null {
    return start && formatRaceClock(race, addSeconds(start, Math.round(raceSec)));
  }

  const title = joinFacts(
    legs.length > 1 && kind !== 'finish' && formatLegName(legs, legIndex),
    row.name || (kind !== 'split' && t(`raceCard.waypoints.${kind}`)),
    row.isDark && t('raceCard.dark'),
  );
  const localTime = formatLocalTime(elapsedSec);
  const raceTime = showsSeconds ? formatClockTime(elapsedSec) : formatMinutes(elapsedSec / 60);
  const isCutoffMissed = (row.cutoffMarginSec ?? 0) < 0;
  const fuel = row.fuel.filter(({ product }) => layout.showsDrinks || !isDrink(product));

  return (
    <Column accessible>
      {title ? (
        <Text variant="label" weight={800} numberOfLines={2}>
          {title}
        </Text>
      ) : null}
      <Row wrap align="baseline" justify="space-between">
        <Figure isTabular={false} {...units.formatParts('distance', km)} />
        <Row gap="md" align="baseline">
          {localTime ? (
            <Text variant="section" weight={600} tone="secondary">
              {localTime}
            </Text>
          ) : null}
          <Figure isTabular={false} weight={900} value={raceTime} />
        </Row>
      </Row>
      {cutoffMin != null && (
        <Text variant="label" weight={700} tone={isCutoffMissed ? 'error' : 'default'}>
          {joinFacts(
            t('raceCard.cutoff', { time: formatMinutes(cutoffMin) }),
            formatLocalTime(cutoffMin * 60),
            isCutoffMissed && t('raceCard.missed'),
          )}
        </Text>
      )}
      {fuel.length > 0 && (
        <Text variant={layout.fuelVariant} weight={600} tone="brand">
          {formatProductCounts(fuel, units)}
        </Text>
      )}
      {row.transitionSec ? (
        <Text variant="label" weight={700}>
          {t('raceCard.transition', { time: formatClockTime(row.transitionSec) })}
        </Text>
      ) : null}
    </Column>
  );
}
