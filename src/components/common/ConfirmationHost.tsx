import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Modal } from 'react-native-paper';
import { resolveConfirmation, useConfirmations } from '@/stores/confirmations';
import { defineStyles, RADIUS, SPACE } from '@/theme';
import { Button } from './Button';
import { Overlay } from './Overlay';
import { Column } from './Stack';
import { Text } from './Text';
import { useKeyboardDismissal } from './useKeyboardDismissal';

/** Shows the dialog that `requestConfirmation` asks for. */
export function ConfirmationHost(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const request = useConfirmations((state) => state.pending);
  useKeyboardDismissal(request !== null);
  if (!request) return null;

  const cancelRequest = (): void => resolveConfirmation(false);
  return (
    <Overlay>
      <Modal visible onDismiss={cancelRequest} contentContainerStyle={styles.dialog}>
        <ScrollView alwaysBounceVertical={false}>
          <Column gap="sm" role="alertdialog" aria-label={request.title}>
            <Text variant="title" role="heading">
              {request.title}
            </Text>
            <Text tone="secondary" style={styles.message}>
              {request.message}
            </Text>
            <Button
              label={request.confirmLabel}
              {...(request.isDestructive && { variant: 'outline', tone: 'error' })}
              onPress={() => resolveConfirmation(true)}
            />
            <Button
              variant="surface"
              label={request.cancelLabel ?? t('common.actions.cancel')}
              onPress={cancelRequest}
            />
          </Column>
        </ScrollView>
      </Modal>
    </Overlay>
  );
}

const useStyles = defineStyles((colors) => ({
  dialog: {
    alignSelf: 'center',
    width: '86%',
    maxWidth: 400,
    maxHeight: '100%',
    padding: SPACE.gutter,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.card,
  },
  message: { marginBottom: SPACE.sm },
}));
