import { getLegKind, LEG_KINDS, sumLegDistances, type LegKind } from '@taperline/domain/races';
import { MAX_LEG_COUNT, TERRAINS, type RaceLeg } from '@taperline/domain/records';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, Row, SegmentedControl, Text, TextButton } from '@/components/common';
import { useUnits } from '@/i18n/units';
import { FieldFrame } from './FieldFrame';
import type { Draft } from './Form';
import { QuantityField } from './numberFields';
import { Select } from './SelectField';
import { useFormField } from './useFormField';

export type LegDraft = Draft<RaceLeg>;

const LEG_KIND_NAMES = Object.keys(LEG_KINDS) as LegKind[];

/** The distance and terrain of a race that has one leg. */
export function SingleLegField({ name }: { name: string }): ReactNode {
  const { t } = useTranslation();
  const { error } = useFormField<LegDraft[]>(name);
  const terrainField = useFormField<RaceLeg['terrain']>(`${name}[0].terrain`);
  return (
    <FieldFrame isLabelHidden label={t('races.form.legs')} error={error}>
      <Row gap="md" align="flex-start">
        <QuantityField
          fill
          name={`${name}[0].km`}
          quantity="distance"
          label={t('races.form.distance')}
        />
        <FieldFrame fill label={t('races.form.terrain')}>
          <SegmentedControl
            variant="choice"
            label={t('races.form.terrain')}
            options={TERRAINS.map((value) => ({ value, label: t(`races.form.terrains.${value}`) }))}
            value={terrainField.value ?? 'road'}
            onChange={terrainField.setValue}
          />
        </FieldFrame>
      </Row>
    </FieldFrame>
  );
}

interface LegRowProps {
  name: string;
  number: number;
  /** Absent for the only leg. */
  onRemove?: () => void;
}

function LegRow({ name, number, onRemove }: LegRowProps): ReactNode {
  const { t } = useTranslation();
  const { value: leg, setValue: setLeg } = useFormField<LegDraft>(name);
  return (
    <Row gap="sm" align="flex-start">
      <Select
        fill
        isLabelHidden
        label={t('races.form.legKind', { number })}
        options={LEG_KIND_NAMES.map((value) => ({ value, label: t(`races.legKinds.${value}`) }))}
        value={getLegKind(leg)}
        onChange={(kind) => setLeg({ ...LEG_KINDS[kind], km: leg.km })}
      />
      <Row fill align="flex-start">
        <QuantityField
          fill
          isLabelHidden
          name={`${name}.km`}
          quantity="distance"
          label={t('races.form.legDistance', { number })}
        />
        <IconButton
          icon="close"
          tone="secondary"
          label={t('races.form.removeLeg', { number })}
          disabled={!onRemove}
          onPress={onRemove}
        />
      </Row>
    </Row>
  );
}

interface RaceLegsFieldProps {
  name: string;
  onRemoveLeg: (legIndex: number) => void;
}

/** An ordered list of legs, each with a sport, a terrain and a distance. */
export function RaceLegsField({ name, onRemoveLeg }: RaceLegsFieldProps): ReactNode {
  const { t } = useTranslation();
  const units = useUnits();
  const { value: legs, error, setValue: setLegs } = useFormField<LegDraft[]>(name);
  const totalKm = sumLegDistances(legs.map((leg) => ({ km: leg.km ?? 0 })));

  function appendLeg(): void {
    // Legs usually alternate between two sports.
    setLegs([...legs, { ...(legs.at(-2) ?? LEG_KINDS.roadRun), km: null }]);
  }

  return (
    <FieldFrame label={t('races.form.legs')} error={error}>
      {legs.map((_, index) => (
        <LegRow
          key={index}
          name={`${name}[${index}]`}
          number={index + 1}
          onRemove={legs.length > 1 ? () => onRemoveLeg(index) : undefined}
        />
      ))}
      <Row justify="space-between">
        <TextButton
          icon="add"
          label={t('races.form.addLeg')}
          disabled={legs.length >= MAX_LEG_COUNT}
          onPress={appendLeg}
        />
        <Text variant="label" tone="secondary">
          {t('races.form.total', { distance: units.formatQuantity('distance', totalKm, 2) })}
        </Text>
      </Row>
    </FieldFrame>
  );
}
