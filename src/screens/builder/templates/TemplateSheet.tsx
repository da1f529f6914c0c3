import { WORKOUT_SPORTS } from '@taperline/domain/records';
import { createDraft, estimateDraft, type WorkoutDraft } from '@taperline/domain/workouts';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { WorkoutShapeChart } from '@/components/charts';
import {
  AsyncContent,
  ListRow,
  RowGroup,
  SegmentedControl,
  Sheet,
  StatusMessage,
} from '@/components/common';
import { useZoneSettings } from '@/hooks';
import { formatWorkoutVolume } from '@/i18n/workouts';
import { requestConfirmation } from '@/stores/confirmations';
import type { WorkoutForm } from '../useWorkoutForm';
import type { TemplateSource } from './templateSources';
import { useTemplates } from './useTemplates';

function TemplateRow({ draft, onPress }: { draft: WorkoutDraft; onPress: () => void }): ReactNode {
  const estimate = estimateDraft(draft, useZoneSettings());
  const shape = (
    <View aria-hidden style={styles.shape}>
      <WorkoutShapeChart estimate={estimate} height={32} />
    </View>
  );
  return (
    <ListRow
      title={draft.title}
      maxTitleLineCount={3}
      hint={formatWorkoutVolume(estimate)}
      trailing={draft.sport === 'strength' ? undefined : shape}
      onPress={onPress}
    />
  );
}

interface TemplateSheetProps {
  initialSource: TemplateSource;
  form: WorkoutForm;
  onClose: () => void;
}

/** Lists the sessions of a source by sport. Choosing one fills in everything but the date. */
export function TemplateSheet({ initialSource, form, onClose }: TemplateSheetProps): ReactNode {
  const { t } = useTranslation();
  const [source, setSource] = useState(initialSource);
  const [sport, setSport] = useState(form.draft.sport);
  const templatesSource = useTemplates(source);

  async function applyDraft(draft: WorkoutDraft): Promise<void> {
    const { title, steps, note } = form.draft;
    const isBlank = title === '' && steps.length === 0 && note === '';
    const isConfirmed =
      isBlank ||
      (await requestConfirmation({
        title: t('builder.templates.replaceTitle'),
        message: t('builder.templates.replaceMessage', { title: draft.title }),
        confirmLabel: t('builder.templates.replace'),
      }));
    if (!isConfirmed) return;
    await form.setValues(draft);
    onClose();
  }

  return (
    <Sheet title={t(`builder.templates.${source}.title`)} onClose={onClose}>
      <SegmentedControl
        label={t('builder.fields.sport')}
        options={WORKOUT_SPORTS.map((value) => ({ value, label: t(`common.sports.${value}`) }))}
        value={sport}
        onChange={setSport}
      />
      <AsyncContent source={templatesSource} skeletonHeights={[220]}>
        {(templates) => {
          const drafts = templates
            .filter((template) => template.sport === sport)
            .map((template) => createDraft(template, form.draft.date));
          if (drafts.length === 0) {
            return (
              <StatusMessage
                icon="time-outline"
                message={t('builder.templates.noEarlier')}
                action={{
                  label: t('builder.templates.openLibrary'),
                  onPress: () => setSource('library'),
                }}
              />
            );
          }
          return (
            <RowGroup>
              {drafts.map((draft, index) => (
                <TemplateRow key={index} draft={draft} onPress={() => applyDraft(draft)} />
              ))}
            </RowGroup>
          );
        }}
      </AsyncContent>
    </Sheet>
  );
}

const styles = StyleSheet.create({ shape: { width: 84 } });
