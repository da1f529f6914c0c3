import { EXPERIENCE_LEVELS, PROFILE_SPORTS } from '@taperline/domain/records';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, CardHeader, Row, Text } from '@/components/common';
import { MultiChoiceField, NumberField, QuantityField, SegmentedField } from '@/components/forms';
import { RunThresholdCalculator, SwimThresholdCalculator } from './thresholdCalculators';
import { ThresholdPaceField } from './ThresholdPaceField';

export function TrainingFields(): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <CardHeader title={t('profile.training')} />
      <MultiChoiceField
        name="sports"
        label={t('profile.fields.sports')}
        options={PROFILE_SPORTS.map((value) => ({ value, label: t(`common.sports.${value}`) }))}
      />
      <SegmentedField
        name="experience"
        label={t('profile.fields.experience')}
        options={EXPERIENCE_LEVELS.map((value) => ({
          value,
          label: t(`common.experience.${value}`),
        }))}
      />
      <Row gap="md" align="flex-start">
        <NumberField
          fill
          name="weeklyHours"
          label={t('profile.fields.weeklyHours')}
          hint={t('profile.weeklyHoursHint')}
          unit={t('profile.hoursUnit')}
        />
        <QuantityField fill name="weightKg" quantity="weight" label={t('profile.fields.weight')} />
      </Row>
    </Card>
  );
}

export function ThresholdFields(): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <CardHeader title={t('profile.thresholds')} />
      <Text variant="caption" tone="secondary">
        {t('profile.thresholdsHint')}
      </Text>
      <ThresholdPaceField
        name="thresholdPaceSecPerKm"
        quantity="pace"
        label={t('profile.fields.runPace')}
        calculatorLabel={t('profile.calculator.openRun')}
        Calculator={RunThresholdCalculator}
      />
      <ThresholdPaceField
        name="swimThresholdPaceSecPerKm"
        quantity="swimPace"
        label={t('profile.fields.swimPace')}
        calculatorLabel={t('profile.calculator.openSwim')}
        Calculator={SwimThresholdCalculator}
      />
      <Row gap="md" align="flex-start">
        <QuantityField fill name="ftpW" quantity="power" label={t('profile.fields.ftp')} />
        <QuantityField
          fill
          name="thresholdHr"
          quantity="heartRate"
          label={t('profile.fields.heartRate')}
        />
      </Row>
    </Card>
  );
}
