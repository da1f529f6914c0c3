import type { FuelPlan } from '@taperline/domain/nutrition';
import type { RacePrediction } from '@taperline/domain/pacing';
import { buildRaceCard } from '@taperline/domain/raceCard';
import type { PlannedRace } from '@taperline/domain/records';
import { formatClockTime } from '@taperline/domain/units';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/common';
import { formatCalendarDate, formatTimeOfDay } from '@/i18n/dates';
import { formatProductCounts } from '@/i18n/fuel';
import { joinFacts } from '@/i18n/text';
import { useUnits } from '@/i18n/units';
import { defineStyles, SPACE } from '@/theme';
import type { CardLayout } from './layouts';
import { WaypointRow } from './WaypointRow';

/** The splits of a longer race are shown to the minute. */
const MAX_PRECISE_FINISH_SEC = 8 * 3600;

export interface RaceCardContent {
  race: PlannedRace;
  prediction: RacePrediction;
  fuelPlan: FuelPlan | null;
}

export function RaceCardPage({
  race,
  prediction,
  fuelPlan,
  layout,
}: RaceCardContent & { layout: CardLayout }): ReactNode {
  const { t } = useTranslation();
  const units = useUnits();
  const styles = useStyles();
  const { preStartFuel, rows } = buildRaceCard(prediction, {
    fuelPlan,
    system: units.system,
    raceCutoffMin: race.cutoffMin,
  });
  const showsSeconds = prediction.finishSec <= MAX_PRECISE_FINISH_SEC;
  return (
    <View style={styles.page}>
      <View style={styles.header}>
        <Text variant="section" tone="onBrand" role="heading" numberOfLines={2}>
          {race.name}
        </Text>
        <Text variant="display" tone="onBrand">
          {formatClockTime(prediction.finishSec)}
        </Text>
        <Text variant="label" tone="onBrand">
          {joinFacts(
            formatCalendarDate(race.date),
            race.startTime && formatTimeOfDay(race.startTime),
          )}
        </Text>
      </View>
      {preStartFuel.length > 0 && (
        <Text variant="label" tone="brand" style={styles.note}>
          {t('raceCard.beforeStart', { fuel: formatProductCounts(preStartFuel, units) })}
        </Text>
      )}
      {layout.showsTimeOfDay && race.startTime !== null && (
        <Text variant="micro" tone="secondary" align="right" style={styles.note}>
          {t('raceCard.timeColumns')}
        </Text>
      )}
      {rows.map((row, index) => (
        <View key={index} style={[styles.note, index % 2 === 0 && styles.shaded]}>
          <WaypointRow
            race={race}
            legs={prediction.legs}
            row={row}
            layout={layout}
            showsSeconds={showsSeconds}
          />
        </View>
      ))}
      <Text variant="micro" tone="secondary" style={styles.note}>
        {joinFacts(fuelPlan && t('raceCard.fuelKey'), t('common.appName'))}
      </Text>
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  page: { borderWidth: 1, borderColor: colors.cardBorder, backgroundColor: colors.card },
  header: { padding: SPACE.md, backgroundColor: colors.brand },
  note: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.xs },
  shaded: { backgroundColor: colors.input },
}));
