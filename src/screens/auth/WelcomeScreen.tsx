import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Column, Logo, Notice, Screen, ScreenBody, Text } from '@/components/common';
import { useSignIn } from '@/hooks/useSignIn';
import { useSession } from '@/stores/session';
import { SPACE } from '@/theme';
import { WelcomeIllustration } from './WelcomeIllustration';

function SignInActions(): ReactNode {
  const { t } = useTranslation();
  const { signIn, isSigningIn, failure } = useSignIn();
  const endReason = useSession((state) => state.endReason);
  return (
    <>
      {failure && <Notice tone="error" message={t(`auth.failures.${failure}`)} />}
      {!failure && endReason && endReason !== 'signedOut' && (
        <Notice message={t(`auth.sessionEnded.${endReason}`)} />
      )}
      <Button
        isLarge
        label={t(failure ? 'common.actions.retry' : 'auth.signIn')}
        isBusy={isSigningIn}
        onPress={signIn}
      />
      <Text variant="caption" tone="secondary" align="center">
        {t('auth.newAccountHint')}
      </Text>
    </>
  );
}

export function WelcomeScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenBody footer={<SignInActions />}>
        <Column gap="sm" justify="flex-end" style={styles.intro}>
          <Logo width={84} />
          <Text variant="hero" role="heading" numberOfLines={1} adjustsFontSizeToFit>
            {t('common.appName')}
          </Text>
          <Text variant="title" weight={700}>
            {t('auth.tagline')}
          </Text>
          <Text variant="lead" tone="secondary">
            {t('auth.intro')}
          </Text>
        </Column>
        <WelcomeIllustration />
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({ intro: { flexGrow: 1, paddingTop: SPACE.md } });
