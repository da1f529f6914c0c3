import {
  getEffortRange,
  getEquivalentEffort,
  listEffortTypes,
  listEffectiveEfforts,
  stepEffort,
} from '@taperline/domain/pacing';
import type { EffortType, SportEffort } from '@taperline/domain/records';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Column,
  Figure,
  Row,
  SegmentedControl,
  SportIcon,
  Stepper,
  Text,
  Touchable,
  useAsyncAction,
} from '@/components/common';
import { useUnits } from '@/i18n/units';
import { formatEffort, getEffortTerm } from '../formatting';
import type { PacingEditor } from '../usePacingEditor';
import { EffortSheet } from './EffortSheet';

interface EffortRowProps {
  editor: PacingEditor;
  effort: SportEffort;
  onSave: (effort: SportEffort) => Promise<void>;
}

function EffortRow({
  editor: { prediction, isReadOnly },
  effort,
  onSave,
}: EffortRowProps): ReactNode {
  const { t } = useTranslation();
  const units = useUnits();
  const [isTyping, setIsTyping] = useState(false);
  const [saveEffort] = useAsyncAction(onSave, t('common.errors.save'));
  const { sport } = effort;
  const sportName = t(`common.sports.${sport}`);
  const name = t(`pacing.effort.names.${getEffortTerm(effort)}`, { sport: sportName });
  const range = getEffortRange(effort, prediction.legs);
  const { value, unit, text } = formatEffort(effort, units);

  function createStepHandler(stepCount: number): (() => void) | undefined {
    const stepped = stepEffort(effort, stepCount, units.system);
    const isAllowed =
      stepped.effortValue < effort.effortValue
        ? stepped.effortValue >= range.min
        : stepped.effortValue <= range.max;
    return isAllowed && !isReadOnly ? () => void saveEffort(stepped) : undefined;
  }

  function selectEffortType(effortType: EffortType): void {
    if (effortType !== effort.effortType)
      void saveEffort(getEquivalentEffort(prediction, sport, effortType));
  }

  return (
    <Row wrap gap="sm">
      <SegmentedControl
        variant="choice"
        label={t('pacing.effort.label', { sport: sportName })}
        options={listEffortTypes(sport).map((effortType) => ({
          value: effortType,
          label: t(`pacing.effort.types.${getEffortTerm({ sport, effortType })}`),
        }))}
        value={effort.effortType}
        disabled={isReadOnly}
        onChange={selectEffortType}
        style={styles.effortTypes}
      />
      <Stepper
        label={name}
        onDecrease={createStepHandler(-1)}
        onIncrease={createStepHandler(1)}
        style={styles.stepper}
      >
        {isReadOnly ? (
          <Figure value={value} unit={unit} />
        ) : (
          <Touchable
            aria-label={`${name}, ${text}`}
            onPress={() => setIsTyping(true)}
            style={styles.value}
          >
            <Figure value={value} unit={unit} />
          </Touchable>
        )}
      </Stepper>
      {isTyping && (
        <EffortSheet
          title={name}
          effort={effort}
          range={range}
          onSave={onSave}
          onClose={() => setIsTyping(false)}
        />
      )}
    </Row>
  );
}

/** One pace, power or time for each sport of the race. */
export function EffortControls({ editor }: { editor: PacingEditor }): ReactNode {
  const { t } = useTranslation();
  const efforts = listEffectiveEfforts(editor.settings, editor.prediction);

  /** A target finish would scale the new effort away, so choosing an effort clears it. */
  function saveEffort(changed: SportEffort): Promise<void> {
    const sportEfforts = efforts.map((effort) =>
      effort.sport === changed.sport ? changed : effort,
    );
    return editor.saveSettings({ sportEfforts, targetFinishSec: null });
  }

  return efforts.map((effort) => (
    <Column key={effort.sport} gap="xs">
      {efforts.length > 1 && (
        <Row gap="xs">
          <SportIcon sport={effort.sport} size={16} />
          <Text variant="label" tone="secondary">
            {t(`common.sports.${effort.sport}`)}
          </Text>
        </Row>
      )}
      <EffortRow editor={editor} effort={effort} onSave={saveEffort} />
    </Column>
  ));
}

const styles = StyleSheet.create({
  // The bases ignore the content, so that the rows of a triathlon line up.
  effortTypes: { flexGrow: 2, flexBasis: 144 },
  stepper: { flexGrow: 3, flexBasis: 168 },
  value: { flexShrink: 1 },
});
