import type { EnduranceStep, StrengthSet, WorkoutSport } from '@taperline/domain/records';
import { estimateStep, isStrengthSet, type StepPath } from '@taperline/domain/workouts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Column, Row, Text, Touchable } from '@/components/common';
import { DropTarget, useDragSourceStyle } from '@/components/drag';
import { useZoneSettings } from '@/hooks';
import { useUnits } from '@/i18n/units';
import { formatExerciseLoad, formatStepLength, formatStepTarget } from '@/i18n/workouts';
import { defineStyles, getZoneColor, RADIUS, SPACE, useTheme } from '@/theme';
import { formatStepId, type StepEditor } from './stepEditor';
import { StepHandle } from './StepHandle';

interface StepDescription {
  title: string;
  target: string;
  length: string;
  note?: string;
  color: string;
}

function useStepDescription(
  step: EnduranceStep | StrengthSet,
  workoutSport: WorkoutSport,
): StepDescription {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const settings = useZoneSettings();
  const units = useUnits();
  if (isStrengthSet(step)) {
    return {
      title: step.exercise,
      target: formatExerciseLoad(step, units),
      length: t('workouts.setsAndReps', step),
      color: colors.sports.strength,
    };
  }
  // The record's schema allows an endurance step in a strength session; the app writes none.
  const sport = workoutSport === 'strength' ? 'run' : workoutSport;
  return {
    title: t(`workouts.stepTypes.${step.type}`),
    target: formatStepTarget(step, sport, settings, units),
    length: formatStepLength(step, sport, units),
    note: step.note,
    color: getZoneColor(colors, estimateStep(step, sport, settings).zoneIndex),
  };
}

interface StepRowProps {
  editor: StepEditor;
  step: EnduranceStep | StrengthSet;
  path: StepPath;
}

export function StepRow({ editor, step, path }: StepRowProps): ReactNode {
  const styles = useStyles();
  const { title, target, length, note, color } = useStepDescription(step, editor.sport);
  const id = formatStepId(path);
  return (
    <DropTarget targetId={id} style={[styles.row, useDragSourceStyle(id)]}>
      <Touchable onPress={() => editor.openSheet(path)} style={styles.content}>
        <View style={[styles.zoneBar, { backgroundColor: color }]} />
        <Column fill>
          <Row wrap justify="space-between" style={styles.summary}>
            <Column style={styles.description}>
              <Text variant="strong" numberOfLines={3}>
                {title}
              </Text>
              <Text variant="caption" tone="secondary">
                {target}
              </Text>
            </Column>
            <Text variant="section" isTabular>
              {length}
            </Text>
          </Row>
          {note ? (
            <Text variant="caption" tone="muted">
              {note}
            </Text>
          ) : null}
        </Column>
      </Touchable>
      <StepHandle editor={editor} path={path} title={title} />
    </DropTarget>
  );
}

const useStyles = defineStyles((colors) => ({
  row: {
    flexDirection: 'row',
    borderWidth: 1,
    borderColor: colors.cardBorder,
    borderRadius: RADIUS.input,
    backgroundColor: colors.card,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingLeft: SPACE.md,
    paddingVertical: SPACE.sm,
  },
  summary: { columnGap: SPACE.sm },
  description: { flexShrink: 1 },
  zoneBar: { alignSelf: 'stretch', width: 4, marginVertical: 2, borderRadius: RADIUS.round },
}));
