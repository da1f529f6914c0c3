import type { PredictedCheckpoint } from '@taperline/domain/pacing';
import { MAX_CHECKPOINT_COUNT } from '@taperline/domain/records';
import { formatClockTime } from '@taperline/domain/units';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ExpandButton, ListRow, RowGroup } from '@/components/common';
import { formatCheckpointName, formatLegName } from '@/i18n/races';
import { joinFacts } from '@/i18n/text';
import { useUnits } from '@/i18n/units';
import type { PacingEditor } from '../usePacingEditor';
import { CheckpointRow } from './CheckpointRow';
import { CheckpointSheet } from './CheckpointSheet';
import { DarkPeriods } from './DarkPeriods';

const COLLAPSED_ROW_COUNT = 10;

export function Checkpoints({ editor }: { editor: PacingEditor }): ReactNode {
  const { t } = useTranslation();
  const units = useUnits();
  const [isExpanded, setIsExpanded] = useState(false);
  const [sheet, setSheet] = useState<{ checkpoint?: PredictedCheckpoint } | null>(null);
  const { race, legs, isReadOnly } = editor;
  const { checkpoints, finish, totalKm } = editor.prediction;

  function renderCheckpoint(checkpoint: PredictedCheckpoint): ReactNode {
    const { legIndex, checkpointIndex, name, km, aid, stopSec = 0 } = checkpoint;
    return (
      <CheckpointRow
        key={`${legIndex} ${checkpointIndex}`}
        race={race}
        title={formatCheckpointName(name)}
        facts={joinFacts(
          legs.length > 1 && formatLegName(legs, legIndex),
          units.formatQuantity('distance', km),
          aid && t('pacing.checkpoints.aid'),
          stopSec > 0 && t('pacing.checkpoints.stop', { time: formatClockTime(stopSec) }),
        )}
        arrival={checkpoint}
        onPress={isReadOnly ? undefined : () => setSheet({ checkpoint })}
      />
    );
  }

  return (
    <>
      <RowGroup title={t('pacing.checkpoints.title')}>
        {(isExpanded ? checkpoints : checkpoints.slice(0, COLLAPSED_ROW_COUNT)).map(
          renderCheckpoint,
        )}
        {checkpoints.length > COLLAPSED_ROW_COUNT && (
          <ExpandButton
            label={t('pacing.checkpoints.showAll', { count: checkpoints.length })}
            isExpanded={isExpanded}
            onChange={setIsExpanded}
          />
        )}
        <CheckpointRow
          race={race}
          title={t('pacing.checkpoints.finish')}
          facts={units.formatQuantity('distance', totalKm)}
          arrival={finish}
        />
        {!isReadOnly && checkpoints.length < MAX_CHECKPOINT_COUNT && (
          <ListRow
            icon="add"
            title={t('pacing.checkpoints.add')}
            hint={checkpoints.length === 0 ? t('pacing.checkpoints.empty') : undefined}
            onPress={() => setSheet({})}
          />
        )}
      </RowGroup>
      <DarkPeriods editor={editor} />
      {sheet && (
        <CheckpointSheet
          editor={editor}
          checkpoint={sheet.checkpoint}
          onClose={() => setSheet(null)}
        />
      )}
    </>
  );
}
