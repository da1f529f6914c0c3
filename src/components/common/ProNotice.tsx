import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, type Action } from './Notice';
import { StatusMessage } from './StatusMessage';

function usePaywallAction(label: string, raceId: string): Action {
  const navigation = useNavigation();
  return { label, onPress: () => navigation.navigate('Paywall', { raceId }) };
}

interface ProNoticeProps {
  raceId: string;
  title: string;
  message: string;
}

/** Replaces a Pro feature that has nothing saved. */
export function ProNotice({ raceId, ...text }: ProNoticeProps): ReactNode {
  const { t } = useTranslation();
  const action = usePaywallAction(t('common.pro.unlock'), raceId);
  return <StatusMessage icon="lock-closed-outline" action={action} {...text} />;
}

/** Shown above saved Pro data after the subscription has expired. */
export function ReadOnlyNotice({ raceId }: { raceId: string }): ReactNode {
  const { t } = useTranslation();
  const action = usePaywallAction(t('common.pro.renew'), raceId);
  return <Notice icon="lock-closed-outline" message={t('common.pro.readOnly')} action={action} />;
}
