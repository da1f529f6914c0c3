import { isDrink, type ProductCount } from '@taperline/domain/nutrition';
import type { PacedLeg } from '@taperline/domain/pacing';
import type { RaceCardRow } from '@taperline/domain/raceCard';
import { getRaceStart } from '@taperline/domain/races';
import type { PlannedRace } from '@taperline/domain/records';
import { formatClockTime, formatMinutes } from '@taperline/domain/units';
import { addSeconds } from 'date-fns/addSeconds';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, Figure, Row, Text } from '@/components/common';
import { formatProductCounts } from '@/i18n/fuel';
import { formatLegName, formatRaceClock } from '@/i18n/races';
import { joinFacts } from '@/i18n/text';
import { useUnits } from '@/i18n/units';
import { SPACE, type TextVariant } from '@/theme';
import type { CardLayout } from './layouts';

/** Wraps between products instead of within a product's name. */
function FuelList({ fuel, variant }: { fuel: ProductCount[]; variant: TextVariant }): ReactNode {
  const units = useUnits();
  return (
    <Row wrap style={styles.fuel}>
      {fuel.map((productCount, index) => (
        <Text key={productCount.product.id} variant={variant} weight={600} tone="brand">
          {formatProductCounts([productCount], units)}
          {index < fuel.length - 1 && ','}
        </Text>
      ))}
    </Row>
  );
}

/** Without seconds, the minutes are truncated, as those of the time of day beside them are. */
function formatRaceTime(elapsedSec: number, showsSeconds: boolean): string {
  if (showsSeconds) return formatClockTime(elapsedSec);
  return formatMinutes(Math.floor(Math.round(elapsedSec) / 60));
}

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
  );
  const localTime = formatLocalTime(elapsedSec);
  const raceTime = formatRaceTime(elapsedSec, showsSeconds);
  const isCutoffMissed = (row.cutoffMarginSec ?? 0) < 0;
  const fuel = row.fuel.filter(({ product }) => layout.showsDrinks || !isDrink(product));

  return (
    <Column accessible>
      {title ? (
        <Row gap="sm" align="flex-start">
          <Text variant="label" weight={800} numberOfLines={2} style={styles.title}>
            {title}
          </Text>
          {row.isDark && (
            <Text variant="label" tone="secondary">
              {t('pacing.checkpoints.dark')}
            </Text>
          )}
        </Row>
      ) : null}
      <Row wrap align="baseline" justify="space-between">
        <Figure isTabular={false} {...units.formatParts('distance', km)} />
        <Row gap="sm" align="baseline">
          {localTime ? (
            <Text variant="section" weight={600} tone="secondary">
              {localTime}
            </Text>
          ) : null}
          <Figure
            isTabular={false}
            weight={900}
            align="right"
            value={raceTime}
            style={start && styles.raceTime}
          />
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
      <FuelList fuel={fuel} variant={layout.fuelVariant} />
      {row.stopSec ? (
        <Text variant="label" weight={700}>
          {t('pacing.checkpoints.stop', { time: formatClockTime(row.stopSec) })}
        </Text>
      ) : null}
      {row.transitionSec ? (
        <Text variant="label" weight={700}>
          {t('raceCard.transition', { time: formatClockTime(row.transitionSec) })}
        </Text>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
  // Lines up the times of day.
  raceTime: { minWidth: 82 },
  fuel: { columnGap: SPACE.xs },
});
