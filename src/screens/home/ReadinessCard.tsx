import {
  canEaseWorkout,
  easeWorkout,
  getZoneSport,
  isPoorReadiness,
} from '@taperline/domain/analysis';
import type { CalendarDate } from '@taperline/domain/dates';
import type { FieldsOf, Workout } from '@taperline/domain/records';
import { selectEditedValues } from '@taperline/domain/sync';
import { formatMinutes } from '@taperline/domain/units';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Card,
  Column,
  FigureRow,
  Notice,
  presentUndoToast,
  Row,
  Text,
  useAsyncAction,
  type LabelledFigure,
} from '@/components/common';
import { useRecords, useRecordWriter, useZoneSettings } from '@/hooks';
import { useWorkouts } from '@/hooks/useWorkouts';
import { SPACE } from '@/theme';

function EasingSuggestion({ workout }: { workout: Workout }): ReactNode {
  const { t } = useTranslation();
  const writeRecords = useRecordWriter();
  const easedFields = easeWorkout(workout, useZoneSettings());
  const updateWorkout = (fields: Partial<FieldsOf<'workout'>>): Promise<void> =>
    writeRecords([{ action: 'update', kind: 'workout', id: workout.id, fields }]);

  const [acceptSuggestion] = useAsyncAction(async () => {
    const title = t(`activities.readiness.easyTitles.${getZoneSport(workout.sport)}`);
    const changes = { ...easedFields, title, note: '', isEdited: true };
    const previousFields = selectEditedValues(workout, { ...workout, ...changes });
    await updateWorkout(changes);
    presentUndoToast({ message: t('activities.readiness.eased') }, () =>
      updateWorkout(previousFields),
    );
  });

  return (
    <Notice
      tone="warning"
      message={t('activities.readiness.suggestion', {
        title: workout.title,
        duration: formatMinutes(easedFields.estDurationMin),
      })}
      action={{ label: t('activities.readiness.ease'), onPress: acceptSuggestion }}
    />
  );
}

/** Oura's scores for today. It shows nothing on a day that has none. */
export function ReadinessCard({ today }: { today: CalendarDate }): ReactNode {
  const { t } = useTranslation();
  const readiness = useRecords('readiness', { where: { date: today }, limit: 1 }).data?.[0];
  const hardWorkout = useWorkouts({ from: today, to: today }).data?.find(canEaseWorkout);
  if (!readiness) return null;

  const { readinessScore, sleepScore, sleepSec } = readiness;
  const isPoor = isPoorReadiness(readiness);
  const figures: LabelledFigure[] = [];
  if (readinessScore !== null) {
    const tone = isPoor ? 'warning' : 'success';
    figures.push({
      label: t('activities.readiness.readiness'),
      value: String(readinessScore),
      tone,
    });
  }
  if (sleepScore !== null) {
    figures.push({ label: t('activities.readiness.sleepScore'), value: String(sleepScore) });
  }
  if (sleepSec !== null) {
    figures.push({ label: t('activities.readiness.sleep'), value: formatMinutes(sleepSec / 60) });
  }
  if (figures.length === 0) return null;

  return (
    <Card style={styles.card}>
      <Row wrap gap="sm">
        <Column>
          <Text variant="section" weight={700} role="heading">
            {t('activities.readiness.title')}
          </Text>
          <Text variant="micro" tone="secondary">
            {t('activities.readiness.source')}
          </Text>
        </Column>
        <Column style={styles.figures}>
          <FigureRow variant="section" figures={figures} />
        </Column>
      </Row>
      {isPoor && hardWorkout && <EasingSuggestion workout={hardWorkout} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACE.md },
  figures: { flexGrow: 1, flexBasis: 200, paddingLeft: SPACE.lg },
});
