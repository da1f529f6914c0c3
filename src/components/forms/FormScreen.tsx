import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { AnyObjectSchema } from 'yup';
import { Button, Notice, Screen, ScreenBody, TitleBar } from '../common';
import { useDiscardGuard } from './discard';
import { Form, type FormHandle } from './Form';

interface FormScreenProps<Schema extends AnyObjectSchema> {
  title: string;
  subtitle?: string;
  form: FormHandle<Schema>;
  submitLabel?: string;
  /** Why the last submission failed. It is pinned above the button, which offers to try again. */
  failureMessage?: string | null;
  children: ReactNode;
}

/** A pushed screen of fields with a pinned submit button. Leaving with unsaved changes asks first. */
export function FormScreen<Schema extends AnyObjectSchema>({
  title,
  subtitle,
  form,
  submitLabel,
  failureMessage,
  children,
}: FormScreenProps<Schema>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  useDiscardGuard(form.hasUnsavedChanges);
  const label = submitLabel ?? t('common.actions.save');
  return (
    <Screen>
      <TitleBar title={title} subtitle={subtitle} onBack={navigation.goBack} />
      <ScreenBody
        footer={
          <>
            {failureMessage ? <Notice tone="error" message={failureMessage} /> : null}
            <Button
              isLarge
              label={failureMessage ? t('common.actions.retry') : label}
              isBusy={form.isSubmitting}
              onPress={form.requestSubmit}
            />
          </>
        }
      >
        <Form form={form}>{children}</Form>
      </ScreenBody>
    </Screen>
  );
}
