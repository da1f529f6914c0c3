import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { AnyObjectSchema } from 'yup';
import { Button, Sheet } from '../common';
import { confirmDiscard } from './discard';
import { Form, type FormHandle } from './Form';

interface FormSheetProps<Schema extends AnyObjectSchema> {
  title: string;
  form: FormHandle<Schema>;
  submitLabel?: string;
  onClose: () => void;
  children: ReactNode;
}

/** A sheet of fields with a pinned submit button. Closing it with unsaved changes asks first. */
export function FormSheet<Schema extends AnyObjectSchema>({
  title,
  form,
  submitLabel,
  onClose,
  children,
}: FormSheetProps<Schema>): ReactNode {
  const { t } = useTranslation();

  async function requestClose(): Promise<void> {
    if (!form.hasUnsavedChanges || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet
      title={title}
      onClose={requestClose}
      footer={
        <Button
          label={submitLabel ?? t('common.actions.save')}
          isBusy={form.isSubmitting}
          onPress={form.requestSubmit}
        />
      }
    >
      <Form form={form}>{children}</Form>
    </Sheet>
  );
}
