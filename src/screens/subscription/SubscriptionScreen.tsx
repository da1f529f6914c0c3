import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup, Screen, ScreenBody, TitleBar } from '@/components/common';
import { useIsPro, usePullToRefresh } from '@/hooks';
import { useSubscriptionLabel } from '@/hooks/useSubscriptionLabel';
import type { ScreenProps } from '@/navigation/routes';
import { ProFeatureList } from './ProFeatureList';
import { PurchaseActions } from './PurchaseActions';

export function SubscriptionScreen({ navigation }: ScreenProps<'Subscription'>): ReactNode {
  const { t } = useTranslation();
  const isPro = useIsPro();
  const label = useSubscriptionLabel();
  const refresh = usePullToRefresh();
  return (
    <Screen>
      <TitleBar title={t('subscription.title')} onBack={navigation.goBack} />
      <ScreenBody refresh={refresh} footer={<PurchaseActions />}>
        <RowGroup>
          <ListRow
            icon={isPro ? 'star' : 'star-outline'}
            title={label}
            hint={t(isPro ? 'subscription.afterExpiry' : 'subscription.pitch')}
          />
        </RowGroup>
        <ProFeatureList />
      </ScreenBody>
    </Screen>
  );
}
