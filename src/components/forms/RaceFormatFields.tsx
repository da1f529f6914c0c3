import {
  DEFAULT_DISTANCES_KM,
  findNearestPreset,
  getLegKind,
  isSingleSport,
  RACE_PRESETS,
  sumLegDistances,
  type RacePreset,
} from '@taperline/domain/races';
import {
  MAX_DISTANCE_KM,
  MIN_RACE_DISTANCE_KM,
  RACE_SPORTS,
  raceEventFields,
  type RaceSport,
} from '@taperline/domain/records';
import { useFormikContext } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipGroup, IconButton } from '@/components/common';
import { useUnits } from '@/i18n/units';
import { SwitchField } from './choiceFields';
import { FieldFrame } from './FieldFrame';
import { RaceLegsField, SingleLegField, type LegDraft } from './RaceLegsField';

interface RaceFormatValues {
  sport: RaceSport;
  disciplines: LegDraft[];
  legsAreTotals: boolean;
}

/** Returns the schema fields of `RaceFormatFields`. The race's distance is the sum of its legs. */
export function useRaceFormatShape(): Pick<typeof raceEventFields, keyof RaceFormatValues> {
  const { t } = useTranslation();
  const units = useUnits();
  const { sport, disciplines, distanceKm, legsAreTotals } = raceEventFields;
  const message = t('races.form.totalRange', {
    min: units.formatQuantity('distance', MIN_RACE_DISTANCE_KM),
    max: units.formatQuantity('distance', MAX_DISTANCE_KM),
  });
  return {
    sport,
    legsAreTotals,
    disciplines: disciplines.test('total', message, (legs) => {
      // A leg without a distance shows its own error.
      return legs.some((leg) => !leg.km) || distanceKm.isValidSync(sumLegDistances(legs));
    }),
  };
}

function matchesPreset(legs: readonly LegDraft[], preset: RacePreset): boolean {
  const serializeLeg = (leg: LegDraft): string => `${getLegKind(leg)} ${leg.km}`;
  return legs.map(serializeLeg).join() === preset.legs.map(serializeLeg).join();
}

/** A race's sport, the usual distances of that sport, and its legs. */
export function RaceFormatFields({
  onLegRemoved,
}: {
  /** For a form that holds other values by leg index. */
  onLegRemoved?: (legIndex: number) => void;
}): ReactNode {
  const { t } = useTranslation();
  const { values, setValues, setFieldValue } = useFormikContext<RaceFormatValues>();
  const presets: RacePreset[] = RACE_PRESETS[values.sport];
  const hasSingleLeg = isSingleSport(values.sport) && values.disciplines.length === 1;

  function applyPreset(sport: RaceSport, preset: RacePreset): void {
    void setValues({
      ...values,
      sport,
      disciplines: preset.legs,
      legsAreTotals: sport === 'swimrun',
    });
  }

  function selectSport(sport: RaceSport): void {
    if (sport === values.sport) return;
    applyPreset(sport, findNearestPreset(sport, DEFAULT_DISTANCES_KM[sport]));
  }

  function removeLeg(legIndex: number): void {
    onLegRemoved?.(legIndex);
    void setFieldValue(
      'disciplines',
      values.disciplines.filter((_, index) => index !== legIndex),
    );
  }

  return (
    <>
      <FieldFrame label={t('races.form.sport')}>
        <ChipGroup
          label={t('races.form.sport')}
          options={RACE_SPORTS.map((value) => ({ value, label: t(`common.sports.${value}`) }))}
          selectedValues={[values.sport]}
          onPress={selectSport}
        />
      </FieldFrame>
      <FieldFrame label={t('races.form.presets')}>
        <ChipGroup
          label={t('races.form.presets')}
          options={presets.map(({ id }) => ({ value: id, label: t(`races.presets.${id}`) }))}
          selectedValues={presets
            .filter((preset) => matchesPreset(values.disciplines, preset))
            .map(({ id }) => id)}
          onPress={(id) =>
            applyPreset(
              values.sport,
              presets.find((preset) => preset.id === id)!,
            )
          }
        />
      </FieldFrame>
      {hasSingleLeg ? (
        <SingleLegField name="disciplines" />
      ) : (
        <RaceLegsField
          name="disciplines"
          renderLegAction={(legIndex) => (
            <IconButton
              icon="close"
              tone="secondary"
              label={t('races.form.removeLeg', { number: legIndex + 1 })}
              disabled={values.disciplines.length === 1}
              onPress={() => removeLeg(legIndex)}
            />
          )}
        />
      )}
      {values.sport === 'swimrun' && (
        <SwitchField
          name="legsAreTotals"
          label={t('races.form.legsAreTotals')}
          hint={t('races.form.legsAreTotalsHint')}
        />
      )}
    </>
  );
}
