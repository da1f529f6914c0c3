import { MAX_NAME_LENGTH, type Checkpoint } from '@taperline/domain/records';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip, IconButton, Row, Text } from '@/components/common';
import { TextBox } from '@/components/forms';
import { useUnits } from '@/i18n/units';

interface CheckpointListProps {
  checkpoints: Checkpoint[];
  onChange: (checkpoints: Checkpoint[]) => void;
}

/** A row for each checkpoint, to rename it, mark it as an aid station or remove it. */
export function CheckpointList({ checkpoints, onChange }: CheckpointListProps): ReactNode {
  const { t } = useTranslation();
  const { formatQuantity } = useUnits();

  function updateCheckpoint(checkpoint: Checkpoint, changes: Partial<Checkpoint>): void {
    onChange(checkpoints.map((other) => (other === checkpoint ? { ...other, ...changes } : other)));
  }

  return checkpoints.map((checkpoint, index) => {
    const distance = formatQuantity('distance', checkpoint.km);
    return (
      <Row key={`${index} ${checkpoint.km}`} gap="sm">
        <Text variant="label" tone="secondary" isTabular style={styles.distance}>
          {distance}
        </Text>
        <TextBox
          fill
          isLabelHidden
          label={t('admin.course.checkpointName', { distance })}
          maxLength={MAX_NAME_LENGTH}
          value={checkpoint.name}
          onChangeText={(name) => updateCheckpoint(checkpoint, { name })}
        />
        <Chip
          label={t('pacing.checkpoints.aid')}
          aria-label={t('admin.course.checkpointAid', { distance })}
          isSelected={checkpoint.aid ?? false}
          onPress={() => updateCheckpoint(checkpoint, { aid: !checkpoint.aid })}
        />
        <IconButton
          icon="close"
          tone="muted"
          label={t('admin.course.removeCheckpoint', { distance })}
          onPress={() => onChange(checkpoints.filter((other) => other !== checkpoint))}
        />
      </Row>
    );
  });
}

const styles = StyleSheet.create({ distance: { minWidth: 64 } });
