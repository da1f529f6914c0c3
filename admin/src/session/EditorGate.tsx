import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Column,
  Logo,
  Notice,
  PendingContent,
  Row,
  Screen,
  StatusMessage,
  Text,
  TextButton,
  useAsyncAction,
} from '@/components/common';
import { defineStyles, SPACE } from '@/theme';
import { confirmLeavingForm } from '../editor/unsavedChanges';
import { restoreAccount, signIn, signOut, useIsSessionExpired } from './session';

function PageHeader({ email, onSignOut }: { email?: string; onSignOut: () => void }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row gap="md" justify="space-between" role="banner" style={styles.header}>
      <Row gap="sm">
        <Logo width={36} />
        <Text variant="title" weight={900}>
          {t('common.appName')}
        </Text>
        <Text variant="lead" tone="secondary">
          {t('admin.title')}
        </Text>
      </Row>
      {email ? (
        <Row gap="md" style={styles.account}>
          <Text variant="caption" tone="secondary" numberOfLines={1}>
            {email}
          </Text>
          <TextButton label={t('admin.session.signOut')} onPress={onSignOut} />
        </Row>
      ) : null}
    </Row>
  );
}

/** Shows `children` to a signed-in editor. They stay mounted when the session expires. */
export function EditorGate({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isExpired = useIsSessionExpired();
  const account = useQuery({ queryKey: ['account'], queryFn: restoreAccount, staleTime: Infinity });

  const [startSession] = useAsyncAction(async () => {
    await signIn();
    await account.refetch();
  });
  const [endSession] = useAsyncAction(async () => {
    if (!(await confirmLeavingForm())) return;
    await signOut();
    await account.refetch();
  });
  const signInAction = { label: t('admin.session.signIn'), onPress: () => startSession() };

  function renderFallback(): ReactNode {
    if (account.data === undefined)
      return <PendingContent source={account} skeletonHeights={[240]} />;
    if (account.data === null) {
      return (
        <StatusMessage
          icon="flag-outline"
          title={t('admin.session.welcomeTitle')}
          message={t('admin.session.welcome')}
          action={signInAction}
        />
      );
    }
    return (
      <StatusMessage
        icon="lock-closed-outline"
        title={t('admin.session.notEditorTitle')}
        message={t('admin.session.notEditor')}
      />
    );
  }

  return (
    <Screen>
      <PageHeader email={account.data?.email} onSignOut={() => endSession()} />
      {account.data?.isEditor ? (
        <Column fill role="main">
          {isExpired && (
            <Column style={styles.notice}>
              <Notice tone="error" message={t('admin.session.expired')} action={signInAction} />
            </Column>
          )}
          {children}
        </Column>
      ) : (
        <Column fill justify="center" role="main" style={styles.fallback}>
          {renderFallback()}
        </Column>
      )}
    </Screen>
  );
}

const useStyles = defineStyles((colors) => ({
  header: {
    minHeight: 60,
    paddingHorizontal: SPACE.gutter,
    borderBottomWidth: 1,
    borderColor: colors.cardBorder,
  },
  account: { flexShrink: 1 },
  notice: { marginHorizontal: SPACE.gutter, marginVertical: SPACE.sm },
  fallback: { alignSelf: 'center', width: '100%', maxWidth: 420 },
}));
