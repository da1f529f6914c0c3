import { getLegKind, LEG_KINDS, sumLegDistances, type LegKind } from '@taperline/domain/races';
import { MAX_LEG_COUNT, TERRAINS, type RaceLeg } from '@taperline/domain/records';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row, SegmentedControl, Text, TextButton } from '@/components/common';
import { useUnits } from '@/i18n/units';
import { CONTROL_HEIGHT, SPACE } from '@/theme';
import { FieldFrame } from './FieldFrame';
import type { Draft } from './Form';
import { QuantityField } from './numberFields';
import { Select } from './Select';
import { useFormField } from './useFormField';

export type LegDraft = Draft<RaceLeg>;

const LEG_KIND_NAMES = Object.keys(LEG_KINDS) as LegKind[];
const NUMBER_WIDTH = 18;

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
  note?: string;
  action: ReactNode;
}

function LegRow({ name, number, note, action }: LegRowProps): ReactNode {
  const { t } = useTranslation();
  const { value: leg, setValue: setLeg } = useFormField<LegDraft>(name);
  return (
    <>
      <Row gap="xs" align="flex-start" style={styles.row}>
        <Text variant="label" tone="muted" isTabular style={styles.number}>
          {number}
        </Text>
        <Select
          fill
          isLabelHidden
          label={t('races.form.legKind', { number })}
          options={LEG_KIND_NAMES.map((value) => ({ value, label: t(`races.legKinds.${value}`) }))}
          value={getLegKind(leg)}
          onChange={(kind) => setLeg({ ...leg, terrain: undefined, ...LEG_KINDS[kind] })}
        />
        <QuantityField
          fill
          isLabelHidden
          name={`${name}.km`}
          quantity="distance"
          label={t('races.form.legDistance', { number })}
        />
        {action}
      </Row>
      {note ? (
        <Text variant="caption" tone="muted" style={styles.note}>
          {note}
        </Text>
      ) : null}
    </>
  );
}

interface RaceLegsFieldProps {
  name: string;
  /** Renders the button at the end of a leg's row. */
  renderLegAction: (legIndex: number) => ReactNode;
  getLegNote?: (legIndex: number) => string | undefined;
}

/** An ordered list of legs, each with a sport, a terrain and a distance. */
export function RaceLegsField({
  name,
  renderLegAction,
  getLegNote,
}: RaceLegsFieldProps): ReactNode {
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
          note={getLegNote?.(index)}
          action={renderLegAction(index)}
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

const styles = StyleSheet.create({
  // The action's touch target reaches into the gutter, which leaves the inputs room at 320 dp.
  row: { marginRight: -SPACE.md },
  number: { minWidth: NUMBER_WIDTH, lineHeight: CONTROL_HEIGHT },
  note: { marginLeft: NUMBER_WIDTH + SPACE.xs, marginBottom: SPACE.xs },
});
