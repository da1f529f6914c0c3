import {
  checklistItemFields,
  type ChecklistItem,
  type ChecklistSection,
} from '@taperline/domain/records';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import * as yup from 'yup';
import { ChoiceField, FormSheet, TextField, useForm } from '@/components/forms';
import { useRecordSaver } from '@/hooks/useRecordSaver';
import { DeleteButton } from '../DeleteButton';

const itemSchema = yup.object({
  text: checklistItemFields.text.trim(),
  section: checklistItemFields.section,
});

interface ItemSheetProps {
  raceId: string;
  /** Omit to add an item. */
  item?: ChecklistItem;
  sectionNames: readonly ChecklistSection[];
  onClose: () => void;
}

export function ItemSheet({ raceId, item, sectionNames, onClose }: ItemSheetProps): ReactNode {
  const { t } = useTranslation();
  const saveItem = useRecordSaver('checklistItem', item);
  const form = useForm({
    schema: itemSchema,
    initialValues: {
      text: item?.text ?? '',
      section: item?.section ?? sectionNames[0] ?? 'essentials',
    },
    onSubmit: async (values) => {
      await saveItem({ ...values, plannedRaceId: raceId });
      onClose();
    },
  });

  return (
    <FormSheet
      title={t(item ? 'raceWeek.checklist.edit' : 'raceWeek.checklist.add')}
      form={form}
      onClose={onClose}
    >
      <TextField name="text" label={t('raceWeek.checklist.text')} autoFocus={!item} />
      {sectionNames.length > 1 && (
        <ChoiceField
          name="section"
          label={t('raceWeek.checklist.section')}
          options={sectionNames.map((value) => ({ value, label: t(`raceWeek.sections.${value}`) }))}
        />
      )}
      {item && <DeleteButton kind="checklistItem" id={item.id} onDeleted={onClose} />}
    </FormSheet>
  );
}
