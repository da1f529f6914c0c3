import type { FuelLine, RaceWeek } from '@taperline/domain/raceWeek';
import type { ChecklistItem } from '@taperline/domain/records';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CheckRow, ListRow, Row, Text, TextButton, useAsyncAction } from '@/components/common';
import { useRecordWriter } from '@/hooks';
import { useItemToggle } from '@/hooks/useChecklist';
import { SPACE } from '@/theme';
import { SectionCard } from '../SectionCard';
import { ItemSheet } from './ItemSheet';

/** A longer item takes a whole row of the grid. */
const MAX_HALF_WIDTH_TEXT_LENGTH = 20;

function ChecklistGroup({
  title,
  children,
}: {
  title: string | false;
  children: ReactNode;
}): ReactNode {
  return (
    <>
      {title ? (
        <Text variant="eyebrow" tone="muted" role="heading" style={styles.groupTitle}>
          {title}
        </Text>
      ) : null}
      {children}
    </>
  );
}

function ItemGrid({ items }: { items: readonly ChecklistItem[] }): ReactNode {
  const setItemDone = useItemToggle();
  return (
    <Row wrap>
      {items.map(({ id, text, done }) => (
        <View
          key={id}
          style={text.length > MAX_HALF_WIDTH_TEXT_LENGTH ? styles.fullWidth : styles.halfWidth}
        >
          <CheckRow
            title={text}
            titleTone={done ? 'secondary' : 'default'}
            isChecked={done}
            onChange={(isChecked) => setItemDone(id, isChecked)}
          />
        </View>
      ))}
    </Row>
  );
}

function FuelRow({ raceId, line }: { raceId: string; line: FuelLine }): ReactNode {
  const { t } = useTranslation();
  const writeRecords = useRecordWriter();
  const { id, product, count, packedCount, done } = line;
  const text = t('nutrition.productCount', { name: product.name, count });

  const [setPacked] = useAsyncAction((isPacked: boolean) => {
    const fields = {
      plannedRaceId: raceId,
      text,
      productId: product.id,
      done: isPacked,
      packedCount: isPacked ? count : 0,
    };
    return writeRecords([{ action: 'create', kind: 'checklistItem', id, fields }]);
  }, t('common.errors.save'));

  return (
    <CheckRow
      title={text}
      titleTone={done ? 'secondary' : 'default'}
      hint={
        !done && packedCount > 0 ? t('raceWeek.checklist.partlyPacked', { packedCount }) : undefined
      }
      isChecked={done}
      onChange={setPacked}
    />
  );
}

export function ChecklistCard({
  raceId,
  raceWeek,
}: {
  raceId: string;
  raceWeek: RaceWeek;
}): ReactNode {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  const [sheet, setSheet] = useState<{ item?: ChecklistItem } | null>(null);
  const { sections, fuelLines, progress } = raceWeek;
  const hasSeveralGroups = sections.length > 1 || fuelLines.length > 0;

  function renderEditableItem(item: ChecklistItem): ReactNode {
    return <ListRow key={item.id} title={item.text} onPress={() => setSheet({ item })} />;
  }

  return (
    <SectionCard
      title={t('raceWeek.checklist.title')}
      count={t('raceWeek.progress', { ...progress.checklist })}
      addLabel={t('raceWeek.checklist.add')}
      onAdd={() => setSheet({})}
      action={
        (sections.length > 0 || isEditing) && (
          <TextButton
            tone="secondary"
            label={t(isEditing ? 'common.actions.done' : 'common.actions.edit')}
            onPress={() => setIsEditing(!isEditing)}
          />
        )
      }
      emptyMessage={progress.checklist.totalCount === 0 && t('raceWeek.checklist.empty')}
    >
      {sections.map(({ name, items }) => (
        <ChecklistGroup key={name} title={hasSeveralGroups && t(`raceWeek.sections.${name}`)}>
          {isEditing ? items.map(renderEditableItem) : <ItemGrid items={items} />}
        </ChecklistGroup>
      ))}
      {fuelLines.length > 0 && !isEditing && (
        <ChecklistGroup title={t('raceWeek.sections.fuel')}>
          {fuelLines.map((line) => (
            <FuelRow key={line.id} raceId={raceId} line={line} />
          ))}
        </ChecklistGroup>
      )}
      {sheet && (
        <ItemSheet
          raceId={raceId}
          item={sheet.item}
          sectionNames={sections.map(({ name }) => name)}
          onClose={() => setSheet(null)}
        />
      )}
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  groupTitle: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.sm },
  // Two columns wrap into one on a narrow phone.
  halfWidth: { flexGrow: 1, width: '50%', minWidth: 150 },
  fullWidth: { width: '100%' },
});
