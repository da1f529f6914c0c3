import type { RaceTiming } from '@taperline/domain/nutrition';
import {
  DURATION_SOURCES,
  RACE_INTENSITIES,
  SWEAT_LEVELS,
  type DurationSource,
} from '@taperline/domain/records';
import { formatMinutes } from '@taperline/domain/units';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/common';
import {
  DurationField,
  NumberField,
  QuantityField,
  SegmentedField,
  SwitchField,
  useFormField,
} from '@/components/forms';

type SettingsFieldsProps = Pick<RaceTiming, 'durations'>;

function DurationFields({ durations }: SettingsFieldsProps): ReactNode {
  const { t } = useTranslation();
  const selectedSource = useFormField<DurationSource>('durationSource').value;
  const options = DURATION_SOURCES.filter(
    (source) => source === 'typed' || durations[source] !== null,
  ).map((source) => ({ value: source, label: t(`nutrition.settings.sources.${source}`) }));
  const hint =
    selectedSource === 'typed'
      ? undefined
      : t(`nutrition.settings.sourceHints.${selectedSource}`, {
          time: formatMinutes(durations[selectedSource] ?? 0),
        });
  return (
    <>
      {options.length > 1 && (
        <SegmentedField
          name="durationSource"
          label={t('nutrition.settings.source')}
          hint={hint}
          options={options}
        />
      )}
      {selectedSource === 'typed' && (
        <DurationField
          name="durationMin"
          label={t('nutrition.settings.duration')}
          scale="hours"
          valueUnit="min"
        />
      )}
    </>
  );
}

export function SettingsFields({ durations }: SettingsFieldsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <DurationFields durations={durations} />
      <SegmentedField
        name="intensity"
        label={t('nutrition.settings.intensity')}
        options={RACE_INTENSITIES.map((value) => ({
          value,
          label: t(`nutrition.intensities.${value}`),
        }))}
      />
      <SegmentedField
        name="sweat"
        label={t('nutrition.settings.sweat')}
        options={SWEAT_LEVELS.map((value) => ({
          value,
          label: t(`nutrition.sweatLevels.${value}`),
        }))}
      />
      <Row gap="md" align="flex-start">
        <QuantityField
          fill
          name="weightKg"
          quantity="weight"
          label={t('nutrition.settings.weight')}
          hint={t('nutrition.settings.weightHint')}
        />
        <NumberField
          fill
          name="carbGramsPerHour"
          label={t('nutrition.settings.practisedRate')}
          hint={t('nutrition.settings.practisedRateHint')}
          unit={t('nutrition.units.perHour', { unit: t('nutrition.units.grams') })}
        />
      </Row>
      <SwitchField
        name="usesCaffeine"
        label={t('nutrition.settings.caffeine')}
        hint={t('nutrition.settings.caffeineHint')}
      />
    </>
  );
}
