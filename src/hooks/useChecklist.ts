import { useMutation } from '@tanstack/react-query';
import { listCurrentTemplateEntries } from '@taperline/domain/raceWeek';
import type { ChecklistItem, PlannedRace } from '@taperline/domain/records';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsyncAction, type Loadable } from '@/components/common';
import { useToday } from './useClock';
import { useRecords, useRecordWriter } from './useRecords';

/**
 * Returns the items and tasks of `race`, and stores its template as defaults. A default never
 * overwrites or revives an item, whichever phone ticked or deleted it.
 */
export function useChecklistItems(race: PlannedRace): Loadable<ChecklistItem[]> {
  const { t } = useTranslation();
  const today = useToday();
  const writeRecords = useRecordWriter();
  const items = useRecords('checklistItem', { where: { plannedRaceId: race.id } });

  const {
    mutate: writeTemplate,
    isSuccess,
    isError,
  } = useMutation({
    mutationFn: () =>
      writeRecords(
        listCurrentTemplateEntries(race, today).map(({ id, key, fields }) => ({
          action: 'createDefault',
          kind: 'checklistItem',
          id,
          fields: { ...fields, text: t(`raceWeek.template.${key}`) },
        })),
      ),
  });
  useEffect(() => writeTemplate(), [race, writeTemplate]);

  const isAwaitingTemplate = !isSuccess && items.data?.length === 0;
  return {
    data: isAwaitingTemplate ? undefined : items.data,
    isError: isError || items.isError,
    refetch: isError ? writeTemplate : items.refetch,
  };
}

/** Returns a press handler that ticks or unticks an item. A failure is shown as a toast. */
export function useItemToggle(): (itemId: string, done: boolean) => Promise<void> {
  const { t } = useTranslation();
  const writeRecords = useRecordWriter();
  const [setItemDone] = useAsyncAction((id: string, done: boolean) => {
    const fields = { done, doneAt: done ? new Date().toISOString() : null };
    return writeRecords([{ action: 'update', kind: 'checklistItem', id, fields }]);
  }, t('common.errors.save'));
  return setItemDone;
}
