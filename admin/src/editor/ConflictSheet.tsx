import { listPendingAspects, type CatalogueRace } from '@taperline/domain/races';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ListRow, Row, RowGroup, Sheet, Text } from '@/components/common';
import { RaceChangeRow } from '@/components/races';
import type { EditConflict } from './useRaceEditor';

/** The fields that belong to no aspect, because athletes' copies do not hold them. */
const LISTING_FIELDS = ['website', 'info'] as const;

interface ConflictSheetProps {
  conflict: EditConflict;
  onKeepMine: () => void;
  onDiscardMine: () => void;
  onClose: () => void;
}

function TheirChanges({
  before,
  after,
}: {
  before: CatalogueRace;
  after: CatalogueRace;
}): ReactNode {
  const { t } = useTranslation();
  const aspects = listPendingAspects({ ...before, catalogueVersion: before.version }, after);
  return (
    <RowGroup>
      {aspects.map((aspect) => (
        <RaceChangeRow key={aspect} aspect={aspect} before={before} after={after} />
      ))}
      {LISTING_FIELDS.filter((name) => before[name] !== after[name]).map((name) => (
        <ListRow
          key={name}
          title={t(`admin.fields.${name}`)}
          hint={after[name] || t('races.changes.notSet')}
        />
      ))}
    </RowGroup>
  );
}

export function ConflictSheet({
  conflict,
  onKeepMine,
  onDiscardMine,
  onClose,
}: ConflictSheetProps): ReactNode {
  const { t } = useTranslation();
  const { baseRace, latestRace } = conflict;
  const text = t(latestRace ? 'admin.conflict.changed' : 'admin.conflict.deleted', {
    returnObjects: true,
  });
  return (
    <Sheet
      title={text.title}
      onClose={onClose}
      footer={
        <Row gap="sm">
          <Button
            fill
            variant="surface"
            label={t('admin.conflict.discardMine')}
            onPress={onDiscardMine}
          />
          <Button fill label={text.keepMine} onPress={onKeepMine} />
        </Row>
      }
    >
      <Text tone="secondary">{text.message}</Text>
      {latestRace && <TheirChanges before={baseRace} after={latestRace} />}
    </Sheet>
  );
}
