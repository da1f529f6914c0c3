import { pacingPlanFields } from '@taperline/domain/records';
import { formatClockTime } from '@taperline/domain/units';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import * as yup from 'yup';
import { Badge, Row, TextButton } from '@/components/common';
import { FormSheet, NumberField, QuantityField, SwitchField, useForm } from '@/components/forms';
import { SPACE } from '@/theme';
import type { PacingEditor } from './usePacingEditor';

const ALLOWANCE_NAMES = ['steepGround', 'fade', 'stops'] as const;

const allowancesSchema = yup
  .object(pacingPlanFields)
  .pick(['steepGroundPct', 'fadePct', 'includesStops', 'topSpeedMps']);

/** Fits the 44 dp button into the gaps of the page. */
const ROW_STYLE = { marginVertical: -SPACE.sm };

function AllowancesSheet({
  editor,
  onClose,
}: {
  editor: PacingEditor;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { steepGroundPct, fadePct, includesStops, topSpeedMps } = editor.settings;
  const hasTrailRun = editor.legs.some(
    ({ sport, terrain }) => sport === 'run' && terrain === 'trail',
  );
  const hasRide = editor.legs.some(({ sport }) => sport === 'bike');
  const form = useForm({
    schema: allowancesSchema,
    initialValues: { steepGroundPct, fadePct, includesStops, topSpeedMps },
    onSubmit: (_values, editedValues) => editor.saveSettings(editedValues).then(onClose),
  });
  return (
    <FormSheet title={t('pacing.allowances.title')} form={form} onClose={onClose}>
      {hasTrailRun && (
        <NumberField
          name="steepGroundPct"
          unit="%"
          label={t('pacing.allowances.names.steepGround')}
          hint={t('pacing.allowances.steepGroundHint')}
        />
      )}
      <NumberField
        name="fadePct"
        unit="%"
        label={t('pacing.allowances.names.fade')}
        hint={t('pacing.allowances.fadeHint')}
      />
      <SwitchField
        name="includesStops"
        label={t('pacing.allowances.names.stops')}
        hint={t('pacing.allowances.stopsHint')}
      />
      {hasRide && (
        <QuantityField
          name="topSpeedMps"
          quantity="speed"
          label={t('pacing.allowances.topSpeed')}
          hint={t('pacing.allowances.topSpeedHint')}
        />
      )}
    </FormSheet>
  );
}

/** What each allowance adds to the finish, and the way to change them. */
export function Allowances({ editor }: { editor: PacingEditor }): ReactNode {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  const { allowanceSec } = editor.prediction;
  const activeNames = ALLOWANCE_NAMES.filter((name) => allowanceSec[name] >= 1);
  if (editor.isReadOnly && activeNames.length === 0) return null;
  return (
    <Row gap="sm">
      <Row fill wrap gap="xs">
        {activeNames.map((name) => (
          <Badge
            key={name}
            label={t('pacing.allowances.cost', {
              name: t(`pacing.allowances.names.${name}`),
              time: formatClockTime(allowanceSec[name]),
            })}
          />
        ))}
        {activeNames.length === 0 && <Badge tone="secondary" label={t('pacing.allowances.none')} />}
      </Row>
      {!editor.isReadOnly && (
        <TextButton
          label={t('pacing.allowances.title')}
          style={ROW_STYLE}
          onPress={() => setIsEditing(true)}
        />
      )}
      {isEditing && <AllowancesSheet editor={editor} onClose={() => setIsEditing(false)} />}
    </Row>
  );
}
