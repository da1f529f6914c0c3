import { MAX_REPEAT_COUNT, type RepeatGroup } from '@taperline/domain/records';
import { setStep } from '@taperline/domain/workouts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Icon, IconButton, Text, type MenuItem } from '@/components/common';
import { DropTarget, useDragSourceStyle } from '@/components/drag';
import { applyOpacity, defineStyles, RADIUS, SPACE } from '@/theme';
import { formatStepId, type StepEditor } from './stepEditor';
import { StepHandle } from './StepHandle';
import { StepRow } from './StepRow';

interface RepeatGroupCardProps {
  editor: StepEditor;
  group: RepeatGroup;
  index: number;
}

export function RepeatGroupCard({ editor, group, index }: RepeatGroupCardProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const id = formatStepId({ index });
  const name = t('builder.step.repeats');
  const addStepItem: MenuItem = {
    title: t('builder.addToRepeat'),
    icon: 'add',
    onPress: () => editor.openSheet({ index, childIndex: group.steps.length }),
  };

  function adjustRepeats(difference: number): void {
    editor.setSteps(
      setStep(editor.steps, { index }, { ...group, repeats: group.repeats + difference }),
    );
  }

  return (
    <Column collapsable={false} gap="xs" style={[styles.card, useDragSourceStyle(id)]}>
      <DropTarget targetId={id} style={styles.header}>
        <Icon name="repeat" tone="brand" />
        <Text variant="strong" tone="brand" numberOfLines={1} style={styles.title}>
          {t('builder.repeat')}
        </Text>
        <IconButton
          icon="remove-circle-outline"
          label={t('common.actions.decrease', { name })}
          disabled={group.repeats === 1}
          onPress={() => adjustRepeats(-1)}
        />
        <Text variant="title" isTabular aria-live="polite">
          {t('workouts.repeatCount', { repeats: group.repeats })}
        </Text>
        <IconButton
          icon="add-circle-outline"
          label={t('common.actions.increase', { name })}
          disabled={group.repeats === MAX_REPEAT_COUNT}
          onPress={() => adjustRepeats(1)}
        />
        <StepHandle
          editor={editor}
          path={{ index }}
          title={t('builder.repeat')}
          extraMenuItems={[addStepItem]}
        />
      </DropTarget>
      {group.steps.map((step, childIndex) => (
        <StepRow key={childIndex} editor={editor} step={step} path={{ index, childIndex }} />
      ))}
    </Column>
  );
}

const useStyles = defineStyles((colors) => ({
  card: {
    padding: SPACE.xs,
    borderWidth: 1,
    borderColor: colors.brandStroke,
    borderRadius: RADIUS.card,
    backgroundColor: applyOpacity(colors.brand, 0.1),
  },
  header: { flexDirection: 'row', alignItems: 'center', paddingLeft: SPACE.sm },
  title: { flex: 1, marginLeft: SPACE.sm },
}));
