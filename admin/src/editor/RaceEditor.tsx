import type { CatalogueRace } from '@taperline/domain/races';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Badge,
  Button,
  Column,
  IconButton,
  Row,
  Text,
  TextButton,
  useAsyncAction,
} from '@/components/common';
import { ContentScrollView } from '@/components/common/ContentScrollView';
import { Form } from '@/components/forms';
import { requestConfirmation } from '@/stores/confirmations';
import { defineStyles, SPACE } from '@/theme';
import { ConflictSheet } from './ConflictSheet';
import { LegCourses } from './LegCourses';
import { EventSection, FormatSection, InformationSection, LocationSection } from './raceSections';
import { useUnsavedChangesGuard } from './unsavedChanges';
import { useRaceEditor, type RaceEditorOptions } from './useRaceEditor';

interface RaceEditorProps extends RaceEditorOptions {
  onCopy: (race: CatalogueRace) => void;
  /** Omit when the list is beside the form. */
  onBack?: () => void;
}

export function RaceEditor({ onCopy, onBack, ...options }: RaceEditorProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { form, baseRace, conflict, removeRace, rebaseForm, dismissConflict } =
    useRaceEditor(options);
  useUnsavedChangesGuard(form.dirty);

  const [confirmRemoval, isRemoving] = useAsyncAction(async (race: CatalogueRace) => {
    const isConfirmed = await requestConfirmation({
      title: t('admin.editor.deleteTitle', { name: race.name }),
      message: t('admin.editor.deleteMessage'),
      confirmLabel: t('admin.editor.deleteConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) await removeRace(race);
  });

  return (
    <Column fill>
      <Row wrap gap="sm" style={styles.toolbar}>
        <Row fill gap="md" style={styles.title}>
          {onBack && (
            <IconButton
              icon="chevron-back"
              variant="surface"
              label={t('common.actions.back')}
              onPress={onBack}
            />
          )}
          <Text variant="figure" role="heading" numberOfLines={1}>
            {baseRace?.name ?? t('admin.editor.newRace')}
          </Text>
          {(form.dirty || !baseRace) && <Badge tone="warning" label={t('admin.editor.unsaved')} />}
        </Row>
        <Row wrap gap="md" justify="flex-end" style={styles.actions}>
          {baseRace && (
            <>
              <TextButton
                tone="error"
                label={t('common.actions.delete')}
                disabled={isRemoving}
                onPress={() => confirmRemoval(baseRace)}
              />
              <Button
                variant="surface"
                label={t('admin.editor.copy')}
                onPress={() => onCopy(baseRace)}
              />
            </>
          )}
          <Button
            label={t('admin.editor.save')}
            isBusy={form.isSubmitting}
            onPress={form.requestSubmit}
          />
        </Row>
      </Row>
      <ContentScrollView contentContainerStyle={styles.content}>
        <Form form={form}>
          <Column gap="lg" style={styles.column}>
            <EventSection />
            <LocationSection />
            <InformationSection />
          </Column>
          <Column gap="lg" style={styles.column}>
            <FormatSection />
            <LegCourses />
          </Column>
        </Form>
      </ContentScrollView>
      {conflict && (
        <ConflictSheet
          conflict={conflict}
          onKeepMine={() => rebaseForm(conflict)}
          onDiscardMine={() => options.onWrite(conflict.latestRace)}
          onClose={dismissConflict}
        />
      )}
    </Column>
  );
}

const useStyles = defineStyles((colors) => ({
  toolbar: {
    paddingHorizontal: SPACE.gutter,
    paddingVertical: SPACE.md,
    borderBottomWidth: 1,
    borderColor: colors.cardBorder,
  },
  title: { minWidth: 280 },
  actions: { flexShrink: 1, marginLeft: 'auto' },
  content: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.lg, padding: SPACE.gutter },
  column: { flexGrow: 1, flexShrink: 1, flexBasis: 380 },
}));
