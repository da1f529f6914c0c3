import type { FuelLine, RaceWeek } from '@taperline/domain/raceWeek';
import type { ChecklistItem } from '@taperline/domain/records';
import { Children, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CheckRow, ListRow, Row, Text, TextButton, useAsyncAction } from '@/components/common';
import { useRecordWriter } from '@/hooks';
import { useItemToggle } from '@/hooks/useChecklist';
import { SPACE } from '@/theme';
import { SectionCard } from '../SectionCard';
import { ItemSheet } from './ItemSheet';

function ChecklistGroup({
  title,
  isGrid,
  children,
}: {
  title: string | false;
  isGrid: boolean;
  children: ReactNode;
}): ReactNode {
  return (
    <>
      {title ? (
        <Text variant="eyebrow" tone="muted" role="heading" style={styles.groupTitle}>
          {title}
        </Text>
      ) : null}
      <Row wrap>
        {Children.map(children, (child) => (
          <View style={isGrid ? styles.halfWidth : styles.fullWidth}>{child}</View>
        ))}
      </Row>
    </>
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
  const setItemDone = useItemToggle();
  const [isEditing, setIsEditing] = useState(false);
  const [sheet, setSheet] = useState<{ item?: ChecklistItem } | null>(null);
  const { sections, fuelLines, progress } = raceWeek;
  const hasSeveralGroups = sections.length > 1 || fuelLines.length > 0;

  function renderItem(item: ChecklistItem): ReactNode {
    if (isEditing)
      return <ListRow key={item.id} title={item.text} onPress={() => setSheet({ item })} />;
    return (
      <CheckRow
        key={item.id}
        title={item.text}
        titleTone={item.done ? 'secondary' : 'default'}
        isChecked={item.done}
        onChange={(done) => setItemDone(item.id, done)}
      />
    );
  }

  return (
    <SectionCard
      title={t('raceWeek.checklist.title')}
      count={t('raceWeek.progress', { ...progress.checklist })}
      addLabel={t('raceWeek.checklist.add')}
      onAdd={() => setSheet({})}
      action={
        <TextButton
          tone="secondary"
          label={t(isEditing ? 'common.actions.done' : 'common.actions.edit')}
          onPress={() => setIsEditing(!isEditing)}
        />
      }
      emptyMessage={progress.checklist.totalCount === 0 && t('raceWeek.checklist.empty')}
    >
      {sections.map(({ name, items }) => (
        <ChecklistGroup
          key={name}
          title={hasSeveralGroups && t(`raceWeek.sections.${name}`)}
          isGrid={!isEditing}
        >
          {items.map(renderItem)}
        </ChecklistGroup>
      ))}
      {fuelLines.length > 0 && !isEditing && (
        <ChecklistGroup title={t('raceWeek.sections.fuel')} isGrid={false}>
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
