import type { EnduranceSport } from '@taperline/domain/records';
import { DEFAULT_ZONE_BY_STEP_TYPE } from '@taperline/domain/workouts';
import { getMetricQuantity, getPrimaryMetric, getZoneRanges } from '@taperline/domain/zones';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Swatch } from '@/components/charts';
import { Column, Row, SegmentedControl, Text } from '@/components/common';
import { QuantityField } from '@/components/forms';
import { useZoneSettings } from '@/hooks';
import { useUnits } from '@/i18n/units';
import { formatStepTarget } from '@/i18n/workouts';
import { useTheme } from '@/theme';
import { DEFAULT_ZONE, type StepForm, type TargetKind } from './stepValues';
import { TileField } from './TileField';

const TARGET_KINDS: Record<EnduranceSport, readonly TargetKind[]> = {
  swim: ['zone', 'pace', 'hr'],
  bike: ['zone', 'power', 'hr'],
  run: ['zone', 'pace', 'power', 'hr'],
};

function ZoneField({ sport, zone }: { sport: EnduranceSport; zone: number }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const settings = useZoneSettings();
  const units = useUnits();
  const tiles = colors.zones.map((color, index) => ({
    value: index + 1,
    label: t('common.zone', { index: index + 1 }),
    symbol: <Swatch color={color} />,
  }));
  const name = t('zones.names', { returnObjects: true })[zone - 1];
  const description = getPrimaryMetric(settings, sport)
    ? `${name} · ${formatStepTarget({ target: { zone } }, sport, settings, units)}`
    : t('builder.step.noThreshold', { name });
  return (
    <Column gap="xs">
      <TileField name="zone" label={t('builder.step.zone')} tiles={tiles} />
      <Text variant="caption" tone="secondary" aria-live="polite">
        {description}
      </Text>
    </Column>
  );
}

export function TargetFields({
  sport,
  form,
}: {
  sport: EnduranceSport;
  form: StepForm;
}): ReactNode {
  const { t } = useTranslation();
  const settings = useZoneSettings();
  const { targetKind } = form.values;
  const zone = form.values.zone ?? DEFAULT_ZONE;
  const isZoneAssumed = targetKind !== 'zone' && !getZoneRanges(settings, sport, targetKind);
  const options = TARGET_KINDS[sport].map((value) => ({
    value,
    label: t(value === 'zone' ? 'builder.step.zone' : `common.metrics.${value}`),
  }));

  /** Returns the step's saved range in `kind`, else the selected zone's, else an empty one. */
  function getInitialRange(kind: TargetKind): Pick<StepForm['values'], 'from' | 'to'> {
    const { targetKind: savedKind, from, to } = form.initialValues;
    if (kind === savedKind || kind === 'zone') return { from, to };
    const range = getZoneRanges(settings, sport, kind)?.[zone - 1];
    if (!range) return { from: null, to: null };
    return { from: Math.round(range.lower), to: Math.round(range.upper) };
  }

  function selectKind(kind: TargetKind): void {
    if (kind === targetKind) return;
    void form.setValues({ ...form.values, targetKind: kind, ...getInitialRange(kind) });
  }

  return (
    <>
      <SegmentedControl
        label={t('builder.step.target')}
        options={options}
        value={targetKind}
        onChange={selectKind}
      />
      {targetKind === 'zone' ? (
        <ZoneField sport={sport} zone={zone} />
      ) : (
        <Row gap="sm" align="flex-start">
          <QuantityField
            fill
            name="from"
            label={t('builder.step.from')}
            quantity={getMetricQuantity(sport, targetKind)}
          />
          <QuantityField
            fill
            name="to"
            label={t('builder.step.to')}
            quantity={getMetricQuantity(sport, targetKind)}
          />
        </Row>
      )}
      {isZoneAssumed && (
        <Text variant="caption" tone="secondary">
          {t('builder.step.assumedZone', { index: DEFAULT_ZONE_BY_STEP_TYPE[form.values.type] })}
        </Text>
      )}
    </>
  );
}
