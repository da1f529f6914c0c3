import { useNavigation } from '@react-navigation/native';
import type { CalendarDate } from '@taperline/domain/dates';
import type { Workout } from '@taperline/domain/records';
import { estimateDraft } from '@taperline/domain/workouts';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, Row, Screen, Text, TitleBar } from '@/components/common';
import { DragScreenBody } from '@/components/drag';
import { DateField, Form, TextField, useDiscardGuard } from '@/components/forms';
import { useZoneSettings } from '@/hooks';
import { EditorFooter } from './EditorFooter';
import { EditorMenuButton } from './EditorMenuButton';
import { MatchedActivityRow } from './MatchedActivityRow';
import { ShapeCard } from './ShapeCard';
import { SportField } from './SportField';
import { StepsField } from './steps/StepsField';
import { StrengthDurationField } from './StrengthDurationField';
import { TemplateSheet } from './templates/TemplateSheet';
import { TemplateSourceRows, type TemplateSource } from './templates/templateSources';
import { useWorkoutForm } from './useWorkoutForm';

interface WorkoutEditorProps {
  /** Null for a new or deleted workout. */
  workout: Workout | null;
  isDeleted: boolean;
  defaultDate: CalendarDate;
}

export function WorkoutEditor({ workout, isDeleted, defaultDate }: WorkoutEditorProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useWorkoutForm(workout, defaultDate);
  const { draft } = form;
  const estimate = estimateDraft(draft, useZoneSettings());
  const [templateSource, setTemplateSource] = useState<TemplateSource | null>(null);
  // The note of a generated workout says why it is in the plan.
  const hasRationale = Boolean(workout?.planId && draft.note);
  useDiscardGuard(form.hasUnsavedChanges);

  return (
    <Screen>
      <TitleBar
        title={t(workout ? 'builder.editTitle' : 'builder.newTitle')}
        subtitle={workout ? t(`workouts.status.${workout.status}`) : undefined}
        onBack={navigation.goBack}
      >
        <EditorMenuButton workout={workout} form={form} onOpenTemplates={setTemplateSource} />
      </TitleBar>
      <DragScreenBody footer={<EditorFooter workout={workout} form={form} />}>
        {isDeleted && <Notice tone="warning" message={t('builder.deletedElsewhere')} />}
        {workout?.activityId ? <MatchedActivityRow activityId={workout.activityId} /> : null}
        <Form form={form}>
          <TextField
            isLabelHidden
            name="title"
            label={t('builder.fields.title')}
            placeholder={t('builder.titlePlaceholder')}
          />
          <Row gap="sm" align="flex-start">
            <SportField form={form} />
            <DateField
              fill
              isLabelHidden
              name="date"
              label={t('builder.fields.date')}
              dateStyle="weekdayDate"
            />
          </Row>
          {hasRationale && (
            <Text variant="caption" tone="secondary" numberOfLines={3}>
              {draft.note}
            </Text>
          )}
          <ShapeCard workout={draft} estimate={estimate} />
          <StepsField sport={draft.sport} />
          {draft.sport === 'strength' && <StrengthDurationField steps={draft.steps} />}
          {draft.steps.length === 0 && <TemplateSourceRows onSelect={setTemplateSource} />}
          <TextField multiline name="note" label={t('builder.fields.note')} />
        </Form>
      </DragScreenBody>
      {templateSource && (
        <TemplateSheet
          initialSource={templateSource}
          form={form}
          onClose={() => setTemplateSource(null)}
        />
      )}
    </Screen>
  );
}
